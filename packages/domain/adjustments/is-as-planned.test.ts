import { buildCookLogContent, buildIngredientLine, buildSpiceLine } from "../test/builders";
import { isIngredientAsPlanned, isSpiceAsPlanned } from "./is-as-planned";

// 1 tsp and 400 g for 6 are measured as 1¼ tsp and 466.5 g for 7.
const { snapshot } = buildCookLogContent({
  baseServings: 6,
  servings: 7,
  ingredients: [buildIngredientLine({ grams: "400" })],
});

test.each([
  [{ amount: "5/4" }, true],
  [{ amount: "5/4", stockId: "cumin" }, true],
  [{ amount: "3/2" }, false],
  [{ amount: "5/4", unit: "tbsp" }, false],
  [{ amount: "5/4", phase: "finishing" }, false],
  [{ amount: "5/4", name: "Caraway" }, false],
])("a spice line with %j is as planned: %s", (overrides, expected) => {
  expect(isSpiceAsPlanned(buildSpiceLine(overrides), snapshot.spices[0])).toBe(expected);
});

test.each([
  [{ grams: "933/2" }, true],
  [{ grams: "467" }, false],
  [{ grams: "933/2", name: "Shallot" }, false],
])("an ingredient line with %j is as planned: %s", (overrides, expected) => {
  expect(isIngredientAsPlanned(buildIngredientLine(overrides), snapshot.ingredients[0])).toBe(
    expected,
  );
});
