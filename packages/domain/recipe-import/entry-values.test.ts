import { getIngredientValues, getSpiceValues } from "./entry-values";
import { importRecipe } from "./import-recipe";

function readEntry(text) {
  return importRecipe(text, []).review.entries[0];
}

test("keeps the amount of a spice that is edited as an ingredient", () => {
  expect(getIngredientValues(readEntry("2 tsp cumin"))).toEqual({
    name: "Cumin",
    amount: "2",
    unit: "tsp",
    countsForSalt: true,
  });
});

test("drops an amount whose unit a spice cannot have", () => {
  expect(getSpiceValues(readEntry("2 cups sorrel"))).toEqual({ name: "Sorrel" });
});

test("starts an entry that was not imported from its source text", () => {
  expect(getSpiceValues(readEntry("1 tsp salt"))).toEqual({ name: "1 tsp salt" });
});
