import { fillField, findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { createTestApp } from "@dabba/mobile/test/test-app";
import { act, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

function buildRecipeText(...extraLines) {
  const lines = ["1 tsp haldi", "2 onions", "1 tsp salt", ...extraLines];
  return `Dal\nServes 4\nIngredients\n${lines.join("\n")}\nMethod\nSimmer for 20 minutes.`;
}

async function pasteRecipe(text, url = "/editor") {
  getStringAsync.mockResolvedValue(text);
  const { launch } = await createTestApp();
  await launch(url);
  await pressButton("Paste a recipe");
  await pressButton("Paste from clipboard");
}

test("pastes and saves a recipe in four taps", async () => {
  await pasteRecipe(buildRecipeText());

  await pressButton("Use this recipe");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Dal" })).toBeOnTheScreen();
  expect(screen.getByLabelText("4 servings")).toBeOnTheScreen();
  expect(screen.getByLabelText("Turmeric 1 tsp")).toBeOnTheScreen();
  expect(screen.getByLabelText("Onions 300 g")).toBeOnTheScreen();
  expect(screen.getByText("Simmer for 20 minutes.")).toBeOnTheScreen();
});

test("explains why the salt line is not imported", async () => {
  await pasteRecipe(buildRecipeText());

  expect(screen.getByText("Dabba calculates salt from the ingredient weights")).toBeOnTheScreen();
});

test.each([
  ["an empty clipboard", "", /^Nothing to paste/],
  ["oversized text", "a".repeat(20_001), /^That is over 20,000 characters/],
])("refuses %s", async (_description, text, expectedMessage) => {
  await pasteRecipe(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("imports a flagged line once it is fixed", async () => {
  await pasteRecipe(buildRecipeText("1-2 tsp cumin"));

  await pressButton("Fix 1-2 tsp cumin");
  await pressControl("radio", "1½");
  await pressButton("Done");
  await pressButton("Use this recipe");

  expect(await findButton("Cumin 1½ tsp")).toBeOnTheScreen();
});

test("changes a flagged ingredient into a spice", async () => {
  await pasteRecipe(buildRecipeText("2 marathi moggu"));

  await pressButton("Fix 2 marathi moggu");
  await pressControl("tab", "Spice");
  await pressButton("Done");

  expect(await findButton(/^Marathi moggu 2 piece/)).toBeOnTheScreen();
});

describe("changing the kind of an edited line", () => {
  async function editNameAndChangeKind() {
    await pasteRecipe(buildRecipeText("2 marathi moggu"));
    await pressButton("Fix 2 marathi moggu");
    await fillField("Ingredient", "Kapok buds");
    await pressControl("tab", "Spice");
  }

  test("keeps the edit unless discarding it is confirmed", async () => {
    await editNameAndChangeKind();

    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Kapok buds")).toBeOnTheScreen();
  });

  test("starts from the pasted text once discarding is confirmed", async () => {
    await editNameAndChangeKind();

    await pressButton("Discard");
    await pressButton("Done");

    expect(await findButton(/^Marathi moggu 2 piece/)).toBeOnTheScreen();
  });
});

test("asks before omitting a flagged line", async () => {
  await pasteRecipe(buildRecipeText("pepper to taste"));

  await pressButton("Use this recipe");

  expect(screen.getByText("1 unchecked line will be left out.")).toBeOnTheScreen();
});

test("does not ask about a skipped line", async () => {
  await pasteRecipe(buildRecipeText("pepper to taste"));
  await pressButton("Skip pepper to taste");

  await pressButton("Use this recipe");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dal");
});

test("asks before assuming the servings", async () => {
  await pasteRecipe("1 tsp cumin");

  await pressButton("Use this recipe");

  expect(screen.getByText(/^The amounts will be taken as \d servings/)).toBeOnTheScreen();
});

test("replaces the lines but not the name of a filled form after a confirmation", async () => {
  await pasteRecipe(buildRecipeText(), "/editor?templateId=keema");

  await pressButton("Use this recipe");
  await pressButton("Replace");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Keema");
  expect(screen.getByLabelText("Spice chart: Turmeric 100%")).toBeOnTheScreen();
});

test("returns from the review to the text on the system's back action", async () => {
  await pasteRecipe("1 tsp cumin");

  await act(() => router.back());

  expect(await screen.findByLabelText("Recipe text")).toHaveDisplayValue("1 tsp cumin");
});
