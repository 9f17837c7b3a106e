import type { Amount } from "@dabba/domain/model/amount";
import type { Recipe, SpiceLine } from "@dabba/domain/model/recipe";

function buildExampleRecipe(teaspoonsByName: Record<string, Amount>): Recipe {
  return {
    baseServings: 2,
    saltPercent: "4/5",
    spices: Object.entries(teaspoonsByName).map(
      ([name, amount]): SpiceLine => ({
        name,
        amount,
        unit: "tsp",
        phase: "powder",
        stockId: null,
      }),
    ),
    ingredients: [{ name: "Chicken and sauce", grams: "750", countsForSalt: true }],
    steps: [],
  };
}

const BASE_TEASPOONS = { Coriander: "3", "Kashmiri chilli": "3/2", Cumin: "1", Turmeric: "1" };
const SECOND_TEASPOONS = { ...BASE_TEASPOONS, Cumin: "3/2", "Kasuri methi": "1" };

/** Three versions of the blend that the illustrations follow. They are never stored. */
export const FIRST_RECIPE = buildExampleRecipe({ ...BASE_TEASPOONS, Fenugreek: "1/2" });
export const SECOND_RECIPE = buildExampleRecipe(SECOND_TEASPOONS);
export const THIRD_RECIPE = buildExampleRecipe({
  ...SECOND_TEASPOONS,
  "Kashmiri chilli": "1",
  "Garam masala": "1",
});
