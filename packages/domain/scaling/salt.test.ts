import { formatSaltGrams } from "../amounts/format-amount";
import { buildIngredientLine, buildRecipe } from "../test/builders";
import {
  calculateSaltGrams,
  calculateSaltPercent,
  formatSaltBasis,
  formatSaltTeaspoons,
  hasSaltBasis,
} from "./salt";
import { scaleRecipe } from "./scale-recipe";

test("scales salt with the servings", () => {
  expect(formatSaltGrams(scaleRecipe(buildRecipe(), 4).saltGrams)).toBe("6.0 g");
});

test("rounds a salt tie up", () => {
  expect(formatSaltGrams(calculateSaltGrams({ countedGrams: "175", saltPercent: "7/5" }))).toBe(
    "2.5 g",
  );
});

test("calculates salt from unrounded weights", () => {
  // 104.9 g gives 1.0 g of salt, but the 105 g that is shown would give 1.1 g.
  const recipe = buildRecipe({
    baseServings: 10,
    ingredients: [buildIngredientLine({ grams: "1049" })],
  });
  expect(scaleRecipe(recipe, 1).saltGrams).toBe("1");
});

test("has no basis if no weight counts toward salt", () => {
  const recipe = buildRecipe({ ingredients: [buildIngredientLine({ countsForSalt: false })] });
  expect(hasSaltBasis(scaleRecipe(recipe, 2))).toBe(false);
});

test("shows 0.0 g rather than the hint at 0%", () => {
  const snapshot = scaleRecipe(buildRecipe({ saltPercent: "0" }), 2);
  expect(hasSaltBasis(snapshot)).toBe(true);
  expect(formatSaltGrams(snapshot.saltGrams)).toBe("0.0 g");
});

test("states the weight that salt counts", () => {
  expect(formatSaltBasis({ countedGrams: "1000", saltPercent: "4/5" })).toBe("0.8% of 1,000 g");
});

test.each([
  ["1000", "8", "4/5"],
  ["600", "8", "133/100"],
  ["6000", "50", "833/1000"],
  ["0", "8", null],
])("finds the shortest percentage of %s g that gives %s g", (countedGrams, saltGrams, expected) => {
  expect(calculateSaltPercent({ countedGrams, saltGrams })).toBe(expected);
});

test.each([
  ["6", "≈ 1 tsp"],
  ["8", "≈ 1¼ tsp"],
  ["1/2", "< ¼ tsp"],
  ["0", null],
])("approximates %s g of fine salt as %s", (saltGrams, expected) => {
  expect(formatSaltTeaspoons(saltGrams)).toBe(expected);
});
