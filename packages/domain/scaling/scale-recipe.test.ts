import * as fc from "fast-check";
import { formatScaledIngredientGrams, formatScaledSpiceAmount } from "../amounts/format-amount";
import { scaledRecipeSchema } from "../schemas/recipe";
import { PROPERTY_OPTIONS, recipeArbitrary, servingsArbitrary } from "../test/arbitraries";
import { buildIngredientLine, buildRecipe, buildSpiceLine } from "../test/builders";
import { scaleRecipe } from "./scale-recipe";

test.each([
  ["1/8", "tsp", 4, 4, "⅛ tsp"],
  ["1/4", "tbsp", 4, 4, "¼ tbsp"],
  ["1/2", "piece", 4, 4, "½ piece"],
  ["1", "tsp", 2, 4, "2 tsp"],
  ["1", "tsp", 4, 3, "¾ tsp"],
  ["1/3", "tsp", 2, 6, "1 tsp"],
  ["1", "tbsp", 6, 2, "1 tsp"],
  ["7/4", "tbsp", 6, 1, "1 tsp"],
  ["1", "tbsp", 4, 2, "1½ tsp"],
  ["1", "tbsp", 2, 3, "1½ tbsp"],
  ["1", "tbsp", 4, 5, "1 tbsp + ¾ tsp"],
  ["1/4", "tsp", 4, 1, "< ¼ tsp"],
  ["1/5", "g", 4, 2, "< 0.5 g"],
  ["41/10", "g", 2, 15, "31 g"],
  ["21", "piece", 14, 17, "26 piece"],
  ["1", "piece", 20, 1, "1 piece"],
  ["1", "pinch", 6, 2, "1 pinch"],
])(
  "shows %s %s scaled from %i to %i servings as %s",
  (amount, unit, baseServings, servings, expected) => {
    const recipe = buildRecipe({ baseServings, spices: [buildSpiceLine({ amount, unit })] });
    expect(formatScaledSpiceAmount(scaleRecipe(recipe, servings).spices[0])).toBe(expected);
  },
);

test.each([
  ["400", 6, 7, "466.5 g"],
  ["41/10", 2, 2, "4.1 g"],
  ["1", 8, 1, "< 0.5 g"],
  ["0", 2, 4, ""],
])(
  "shows a %s g ingredient scaled from %i to %i servings as %j",
  (grams, baseServings, servings, expected) => {
    const recipe = buildRecipe({ baseServings, ingredients: [buildIngredientLine({ grams })] });
    expect(formatScaledIngredientGrams(scaleRecipe(recipe, servings).ingredients[0])).toBe(
      expected,
    );
  },
);

test("stores the exact amount beside the rounded one", () => {
  const { spices } = scaleRecipe(buildRecipe({ baseServings: 6 }), 2);
  expect(spices[0]).toMatchObject({ amount: "1/3", roundedAmount: "1/4" });
});

test("does not mutate the recipe", () => {
  const recipe = buildRecipe();
  scaleRecipe(recipe, 4);
  expect(recipe).toEqual(buildRecipe());
});

test("never shows an amount as zero", () => {
  fc.assert(
    fc.property(recipeArbitrary, servingsArbitrary, (recipe, servings) => {
      const { spices, ingredients } = scaleRecipe(recipe, servings);
      const texts = [
        ...spices.map(formatScaledSpiceAmount),
        ...ingredients.map(formatScaledIngredientGrams),
      ];
      expect(texts.join(" ")).not.toMatch(/(^| )0 /);
    }),
    PROPERTY_OPTIONS,
  );
});

test("returns a snapshot that round-trips through JSON and its schema", () => {
  fc.assert(
    fc.property(recipeArbitrary, servingsArbitrary, (recipe, servings) => {
      const snapshot = scaleRecipe(recipe, servings);
      expect(scaledRecipeSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
    }),
    PROPERTY_OPTIONS,
  );
});

test("gives a valid snapshot for a full list with the largest denominators", () => {
  const ingredients = Array.from({ length: 100 }, (_, index) =>
    buildIngredientLine({ grams: `1/${1_000_000_000 - index}` }),
  );
  expect(scaledRecipeSchema.safeParse(scaleRecipe(buildRecipe({ ingredients }), 19)).success).toBe(
    true,
  );
});
