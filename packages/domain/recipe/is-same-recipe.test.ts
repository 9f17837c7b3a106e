import { buildIngredientLine, buildRecipe, buildSpiceLine, buildStep } from "../test/builders";
import { isSameRecipe } from "./is-same-recipe";

const cumin = buildSpiceLine();
const chilli = buildSpiceLine({ name: "Chilli" });
const mustard = buildSpiceLine({ name: "Mustard", phase: "tempering" });
const recipe = buildRecipe({ spices: [cumin, chilli, mustard], steps: [buildStep()] });

test.each([
  ["a stock link", { spices: [{ ...cumin, stockId: "stock-1" }, chilli, mustard] }],
  ["order across phases", { spices: [mustard, cumin, chilli] }],
  ["the blend's name", { name: "Renamed" }],
])("ignores %s", (_, overrides) => {
  expect(isSameRecipe(recipe, { ...recipe, ...overrides })).toBe(true);
});

test.each([
  ["order within a phase", { spices: [chilli, cumin, mustard] }],
  ["amount", { spices: [{ ...cumin, amount: "2" }, chilli, mustard] }],
  ["base servings", { baseServings: 4 }],
  ["salt percentage", { saltPercent: "4/5" }],
  ["salt flag", { ingredients: [buildIngredientLine({ countsForSalt: false })] }],
  ["step minutes", { steps: [buildStep({ minutes: null })] }],
])("detects a change of %s", (_, overrides) => {
  expect(isSameRecipe(recipe, { ...recipe, ...overrides })).toBe(false);
});
