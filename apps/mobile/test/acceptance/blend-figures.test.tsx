import { screen } from "@testing-library/react-native";
import { addIngredient, addSpice } from "../editor-interactions";
import { fillField, findButton, pressButton } from "../interactions";
import { createTestApp } from "../test-app";

beforeEach(async () => {
  const { launch } = await createTestApp();
  await launch("/editor");
  await fillField("Name", "Weeknight curry");
});

test("scales spices and salt without changing the saved blend", async () => {
  await fillField("Salt", "1");
  await addSpice("Cumin", "1", "tsp");
  await addIngredient("Onion", "300");
  await pressButton("Save");

  await pressButton("Increase servings");
  await pressButton("Increase servings");

  expect(screen.getByLabelText("Cumin 2 tsp")).toBeOnTheScreen();
  expect(screen.getByText("6.0 g")).toBeOnTheScreen();

  await pressButton("Edit");

  expect(await findButton("Cumin 1 tsp")).toBeOnTheScreen();
});

test("shows the simplest ratio of spices in grams and teaspoons", async () => {
  await addSpice("Cumin", "6", "g");
  await addSpice("Coriander", "4", "g");
  await addSpice("Turmeric", "1", "tsp");

  await pressButton("Save");

  expect(await screen.findByText("Cumin 3 : Coriander 2 : Turmeric 1")).toBeOnTheScreen();
});
