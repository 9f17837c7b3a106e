import {
  buildCookLogContent,
  buildIngredientAdjustment,
  buildIngredientLine,
  buildSaltAdjustment,
  buildSpiceAdjustment,
} from "../test/builders";
import { listAdjustmentRows } from "./adjustment-rows";
import {
  formatIngredientRow,
  formatSaltCaption,
  formatSaltRow,
  formatSpiceRow,
} from "./format-row";

test.each([
  ["unadjusted", [], "Cumin", "1 tsp", null],
  ["changed", [buildSpiceAdjustment(0, { amount: "3" })], "Cumin", "3 tsp", "Planned 1 tsp"],
  ["omitted", [buildSpiceAdjustment(0, null)], "Cumin", "Left out", "Planned 1 tsp"],
  ["renamed", [buildSpiceAdjustment(0, { name: "Mace" })], "Mace", "1 tsp", "Planned Cumin 1 tsp"],
  ["added", [buildSpiceAdjustment(null, { name: "Mace" })], "Mace", "1 tsp", "Not in the recipe"],
])("formats a spice that is %s", (_, adjustments, name, amountText, plannedText) => {
  const { spices } = listAdjustmentRows(buildCookLogContent().snapshot, adjustments);

  expect(formatSpiceRow(spices.at(-1))).toEqual({ name, amountText, plannedText });
});

test("states that an adjusted garnish had no planned weight", () => {
  const { snapshot } = buildCookLogContent({ ingredients: [buildIngredientLine({ grams: "0" })] });
  const { ingredients } = listAdjustmentRows(snapshot, [buildIngredientAdjustment(0, {})]);

  expect(formatIngredientRow(ingredients[0]).plannedText).toBe("Planned with no weight");
});

test.each([
  ["unadjusted", [], "", null],
  ["adjusted", [buildSaltAdjustment("5")], "5.0 g", "Not in the recipe"],
])("formats %s salt that has no counted weight", (_, adjustments, amountText, plannedText) => {
  const { snapshot } = buildCookLogContent({ ingredients: [] });
  const { salt } = listAdjustmentRows(snapshot, adjustments);

  expect(formatSaltRow(salt, snapshot)).toEqual({ name: "Salt", amountText, plannedText });
});

test.each([
  [
    "1.5% of 300 g · ≈ ¾ tsp",
    [buildIngredientLine({ grams: "300" })],
    [buildSaltAdjustment("9/2")],
  ],
  ["≈ ¾ tsp", [], [buildSaltAdjustment("9/2")]],
  ["No weights to calculate it from", [], []],
])("formats the salt caption %s", (expected, ingredients, adjustments) => {
  const { snapshot } = buildCookLogContent({ ingredients });

  expect(formatSaltCaption(snapshot, adjustments)).toBe(expected);
});
