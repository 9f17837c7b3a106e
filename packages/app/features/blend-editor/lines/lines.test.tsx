import { findBlend } from "@dabba/app/data/blends/repository";
import { seedBlend, seedStockItem } from "@dabba/app/test/seed";
import { buildSpiceLine, buildStep } from "@dabba/domain/test/builders";
import { addIngredient, addSpice, changeAmount } from "@dabba/mobile/test/editor-interactions";
import { fillField, findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { createTestApp } from "@dabba/mobile/test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

async function openEditor(recipe = {}) {
  const { database, launch } = await createTestApp();
  const { blendId } = await seedBlend(database, recipe);
  const stockId = await seedStockItem(database, { name: "Haldi" });
  await launch(`/editor?blendId=${blendId}`);

  async function saveRecipe() {
    await pressButton("Save");
    return (await findBlend(database, blendId)).version.recipe;
  }
  return { stockId, saveRecipe };
}

async function runRowAction(rowLabel, actionName) {
  const row = await findButton(rowLabel);
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } });
}

describe("spices", () => {
  test("adds a known spice with its usual amount in three taps", async () => {
    await openEditor();

    await pressButton("Add spice to tempering");
    await fillField("Spice", "bay");
    await pressButton("Bay leaf");
    await pressButton("Done");

    expect(await findButton("Bay leaf 1 piece")).toBeOnTheScreen();
  });

  test("keeps a chosen amount, its unit and the phase when a suggestion is selected", async () => {
    const { saveRecipe } = await openEditor();
    await pressButton("Add spice to finishing");
    await pressControl("radio", "¾");

    await fillField("Spice", "bay");
    await pressButton("Bay leaf");
    await pressButton("Done");

    const { spices } = await saveRecipe();
    expect(spices[1]).toMatchObject({ amount: "3/4", unit: "tsp", phase: "finishing" });
  });

  test("keeps a typed alias of a catalog spice", async () => {
    await openEditor();

    await addSpice("jeera", "1,5", "tsp");

    expect(await findButton("jeera 1½ tsp")).toBeOnTheScreen();
  });

  test("links a suggestion from stock to its item", async () => {
    const { stockId, saveRecipe } = await openEditor();
    await pressButton("Add spice to powder");

    await pressButton("Haldi, in stock");
    await pressButton("Done");

    expect((await saveRecipe()).spices[1]).toMatchObject({ name: "Haldi", stockId });
  });

  test("unlinks the stock item when the name is retyped", async () => {
    const { saveRecipe } = await openEditor();
    await pressButton("Add spice to powder");
    await pressButton("Haldi, in stock");

    await fillField("Spice", "Amchur");
    await pressButton("Done");

    expect((await saveRecipe()).spices[1]).toMatchObject({ name: "Amchur", stockId: null });
  });

  test("resets the sheet after Add another", async () => {
    await openEditor();
    await pressButton("Add spice to powder");
    await pressButton("Haldi, in stock");

    await pressButton("Add another");

    expect(screen.getByText("1 spice added")).toBeOnTheScreen();
    expect(screen.getByLabelText("Spice")).toHaveDisplayValue("");
  });

  test("closes on Done when nothing was entered after Add another", async () => {
    await openEditor();
    await pressButton("Add spice to powder");
    await pressButton("Haldi, in stock");
    await pressButton("Add another");

    await pressButton("Done");

    expect(screen.queryByLabelText("Spice")).toBeNull();
  });

  test("rejects an ambiguous amount", async () => {
    await openEditor();

    await changeAmount("Cumin 1 tsp", "1,000");

    expect(screen.getByText("Type 1000 or 1.0")).toBeOnTheScreen();
  });

  test("asks before a dismissed sheet loses its input", async () => {
    await openEditor();
    await pressButton("Cumin 1 tsp");
    await pressButton("Increase amount");

    await pressButton("Close sheet");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1¼");
  });

  test("updates the chart", async () => {
    await openEditor();

    await addSpice("Coriander", "1", "tbsp");

    expect(screen.getByLabelText("Spice chart: Coriander 75%, Cumin 25%")).toBeOnTheScreen();
  });

  test("moves a spice within its phase by accessibility action", async () => {
    const { saveRecipe } = await openEditor({
      spices: [buildSpiceLine(), buildSpiceLine({ name: "Kasuri methi", phase: "finishing" })],
    });
    await addSpice("Chilli", "1", "tsp");

    await runRowAction("Chilli 1 tsp", "moveUp");

    const { spices } = await saveRecipe();
    expect(spices.map(({ name }) => name)).toEqual(["Chilli", "Cumin", "Kasuri methi"]);
  });
});

describe("ingredients", () => {
  async function enterTwoOnions() {
    await openEditor({ ingredients: [] });
    await pressButton("Add ingredient");
    await pressButton("Onion");
    await fillField("Amount", "2");
  }

  test("estimates the weight of a count", async () => {
    await enterTwoOnions();

    expect(screen.getByText(/^2 onions ≈ 300 g/)).toBeOnTheScreen();
  });

  test("accepts a correction of an estimated weight", async () => {
    await enterTwoOnions();

    await fillField("Weight", "340");
    await pressButton("Done");
    expect(await findButton("Onion 340 g")).toBeOnTheScreen();
  });

  test("asks for grams when the weight is unknown", async () => {
    await openEditor();

    await addIngredient("Kohlrabi", "1", "piece");

    expect(screen.getByText("Dabba doesn't know this weight. Enter it in grams")).toBeOnTheScreen();
  });

  test("counts water but not oil toward salt", async () => {
    await openEditor();

    await addIngredient("Water", "1 1/4", "cup");
    await addIngredient("Oil", "40");

    expect(screen.getByText("Salt 6.0 g (≈ 1 tsp)")).toBeOnTheScreen();
  });

  test("asks for weights after the last ingredient is removed", async () => {
    await openEditor();
    await pressButton("Onion 300 g");

    await pressButton("Remove");

    expect(screen.getByText(/^Add ingredient weights to calculate salt/)).toBeOnTheScreen();
  });
});

describe("steps", () => {
  test("adds a step and moves another below it", async () => {
    const { saveRecipe } = await openEditor({ steps: [buildStep()] });
    await pressButton("Add step");
    await fillField("What to do", "Heat the oil");
    await fillField("Minutes", "2");
    await pressButton("Done");

    await runRowAction(/^Step 1: Fry the onion/, "moveDown");

    expect((await saveRecipe()).steps).toEqual([
      { text: "Heat the oil", minutes: 2 },
      { text: "Fry the onion", minutes: 10 },
    ]);
  });

  test("refuses a line beyond the list limit", async () => {
    await openEditor({ steps: Array.from({ length: 100 }, () => buildStep()) });

    await fireEvent.press(await screen.findByText("Add step"));

    expect(await screen.findByText("A blend can have up to 100 steps")).toBeOnTheScreen();
  });
});
