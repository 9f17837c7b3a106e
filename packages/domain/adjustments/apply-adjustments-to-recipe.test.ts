import * as fc from "fast-check";
import { formatSpiceAmount } from "../amounts/format-amount";
import { recipeSchema } from "../schemas/recipe";
import {
  amountArbitrary,
  PROPERTY_OPTIONS,
  recipeArbitrary,
  servingsArbitrary,
  spiceLineArbitrary,
} from "../test/arbitraries";
import {
  buildIngredientAdjustment,
  buildRecipe,
  buildSaltAdjustment,
  buildSpiceAdjustment,
} from "../test/builders";
import { applyAdjustmentsToRecipe } from "./apply-adjustments-to-recipe";

test.each([
  ["3", "tsp", 4, "1½ tsp"],
  ["2", "tsp", 3, "1¼ tsp"],
  ["1/8", "tsp", 2, "⅛ tsp"],
  ["1/4", "tsp", 8, "1/16 tsp"],
  ["3", "tbsp", 4, "1½ tbsp"],
  ["1", "tbsp", 5, "1¼ tsp"],
  ["1", "piece", 8, "1 piece"],
])("converts %s %s for %i servings to %s for 2", (amount, unit, servings, expected) => {
  const { recipe } = applyAdjustmentsToRecipe(buildRecipe(), servings, [
    buildSpiceAdjustment(0, { amount, unit }),
  ]);
  expect(recipe.spices.map(formatSpiceAmount)).toEqual([expected]);
});

test("removes omitted lines and appends added ones", () => {
  const adjustments = [
    buildIngredientAdjustment(0, null),
    buildIngredientAdjustment(null, { name: "Leek", grams: "100" }),
  ];
  expect(applyAdjustmentsToRecipe(buildRecipe(), 3, adjustments).recipe.ingredients).toEqual([
    { name: "Leek", grams: "133/2", countsForSalt: true },
  ]);
});

test("turns adjusted salt into a percentage of the adjusted weights", () => {
  const adjustments = [buildIngredientAdjustment(0, { grams: "1000" }), buildSaltAdjustment("8")];
  expect(applyAdjustmentsToRecipe(buildRecipe(), 4, adjustments)).toMatchObject({
    recipe: { saltPercent: "4/5" },
    warnings: [],
  });
});

test("clamps salt to 3% with a warning", () => {
  expect(applyAdjustmentsToRecipe(buildRecipe(), 2, [buildSaltAdjustment("12")])).toMatchObject({
    recipe: { saltPercent: "3" },
    warnings: ["Salt is set to 3%, the most a blend can have."],
  });
});

test("clamps a spice amount with a warning", () => {
  expect(
    applyAdjustmentsToRecipe(buildRecipe(), 1, [
      buildSpiceAdjustment(0, { amount: "600", unit: "g" }),
    ]),
  ).toMatchObject({
    recipe: { spices: [{ amount: "1000" }] },
    warnings: ["Cumin is set to 1,000 g, the most a blend can have."],
  });
});

test("warns if adjusted salt has no weight to be a percentage of", () => {
  expect(
    applyAdjustmentsToRecipe(buildRecipe({ ingredients: [] }), 2, [buildSaltAdjustment("5")]),
  ).toMatchObject({
    recipe: { saltPercent: "1" },
    warnings: ["Salt is unchanged, because no ingredient weight counts toward it."],
  });
});

test("warns if every spice is omitted", () => {
  expect(
    applyAdjustmentsToRecipe(buildRecipe(), 2, [buildSpiceAdjustment(0, null)]).warnings,
  ).toEqual(["Add at least one spice."]);
});

test("never changes an unadjusted line", () => {
  fc.assert(
    fc.property(recipeArbitrary, servingsArbitrary, (recipe, servings) => {
      expect(applyAdjustmentsToRecipe(recipe, servings, [])).toEqual({ recipe, warnings: [] });
    }),
    PROPERTY_OPTIONS,
  );
});

test("gives a valid recipe for any changed spice and salt", () => {
  fc.assert(
    fc.property(
      recipeArbitrary,
      servingsArbitrary,
      spiceLineArbitrary,
      amountArbitrary,
      (recipe, servings, line, saltGrams) => {
        const result = applyAdjustmentsToRecipe(recipe, servings, [
          buildSpiceAdjustment(0, line),
          buildSaltAdjustment(saltGrams),
        ]);
        expect(recipeSchema.parse(result.recipe)).toEqual(result.recipe);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
