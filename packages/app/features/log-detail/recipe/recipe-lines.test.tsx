import { findLog } from "@dabba/app/data/logs/detail-repository";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { buildSpiceAdjustment, buildSpiceLine } from "@dabba/domain/test/builders";
import { changeAmount } from "@dabba/mobile/test/editor-interactions";
import { fillField, findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

async function openRecipe(overrides = {}) {
  const app = await createTestApp();
  const logId = await seedCookLog(app.database, await seedBlend(app.database), overrides);
  await app.launch(`/logs/${logId}`);
  await pressControl("tab", "Recipe");
  const readAdjustments = async () => (await findLog(app.database, logId)).adjustments;
  return { ...app, readAdjustments };
}

test("an amount adjusted while cooking reaches the diff and the next version", async () => {
  const { database, launch } = await createTestApp();
  const blend = await seedBlend(database, { spices: [buildSpiceLine({ name: "Chilli" })] });
  await seedCookLog(database, blend, { servings: 4 });
  const logId = await seedCookLog(database, blend, { servings: 4, status: "cooking" });
  await launch(`/logs/${logId}`);

  await changeAmount("Change Chilli 2 tsp", "3");
  expect(await screen.findByText("Planned 2 tsp")).toBeOnTheScreen();

  await pressButton("Mark finished");
  expect(await screen.findByText("Chilli +1 tsp")).toBeOnTheScreen();
  expect((await findLog(database, logId)).snapshot.spices[0].amount).toBe("2");

  await pressButton("Improve from this log");
  await pressButton("Apply changes");
  expect(await findButton("Chilli 1½ tsp")).toBeOnTheScreen();
});

test("an omitted line stays listed with its planned amount", async () => {
  await openRecipe();

  await pressButton("Onion 300 g");
  await pressButton("Leave out");

  expect(await findButton("Onion Left out")).toBeOnTheScreen();
  expect(screen.getByText("Planned 300 g")).toBeOnTheScreen();
});

test.each([
  ["Add spice", "Spice", "Mace", "Mace 2 tsp"],
  ["Add ingredient", "Ingredient", "Jaggery", "Jaggery 2 g"],
])("%s lists a line that is not in the recipe", async (buttonLabel, fieldLabel, name, expected) => {
  await openRecipe();

  await pressButton(buttonLabel);
  await fillField(fieldLabel, name);
  await fillField("Amount", "2");
  await pressButton("Done");

  expect(await findButton(expected)).toBeOnTheScreen();
  expect(screen.getByText("Not in the recipe")).toBeOnTheScreen();
});

test("changing an added line replaces it", async () => {
  const { readAdjustments } = await openRecipe({
    adjustments: [buildSpiceAdjustment(null, { name: "Mace" })],
  });

  await changeAmount("Mace 1 tsp", "2");

  expect(await readAdjustments()).toMatchObject([{ line: { name: "Mace", amount: "2" } }]);
});

test("adjusting an ingredient leaves the salt unchanged", async () => {
  await openRecipe();

  await changeAmount("Onion 300 g", "600");

  expect(await findButton("Onion 600 g")).toBeOnTheScreen();
  expect(await findButton("Salt 3.0 g")).toBeOnTheScreen();
});

test("adjusted salt shows its new percentage and the planned weight", async () => {
  await openRecipe();

  await pressButton("Salt 3.0 g");
  await fillField("Salt", "4,5");
  await pressButton("Done");

  expect(await findButton("Salt 4.5 g")).toBeOnTheScreen();
  expect(screen.getByText("1.5% of 300 g · ≈ ¾ tsp")).toBeOnTheScreen();
  expect(screen.getByText("Planned 3.0 g")).toBeOnTheScreen();
});

test("Undo restores the planned amount", async () => {
  await openRecipe({ adjustments: [buildSpiceAdjustment(0, { amount: "3" })] });

  await pressButton("Undo change to Cumin");

  expect(await findButton("Cumin 1 tsp")).toBeOnTheScreen();
});

test("entering the planned amount deletes the adjustment", async () => {
  const { readAdjustments } = await openRecipe({
    adjustments: [buildSpiceAdjustment(0, { amount: "3" })],
  });

  await changeAmount("Cumin 3 tsp", "1");

  expect(await readAdjustments()).toEqual([]);
});

test.each(["Cumin 1½ tsp", "Onion 450 g", "Salt 4.5 g"])(
  "submitting %s unchanged stores no adjustment",
  async (rowLabel) => {
    const { readAdjustments } = await openRecipe({ servings: 3 });

    await pressButton(rowLabel);
    await pressButton("Done");

    expect(screen.queryByText("What really went in")).toBeNull();
    expect(await readAdjustments()).toEqual([]);
  },
);

test("a failed write keeps the sheet and its text", async () => {
  const { sqlite } = await openRecipe();
  sqlite.failStatements();

  await changeAmount("Cumin 1 tsp", "3");

  expect(screen.getByText("Couldn't save what went in.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("3");
});
