import { buildRecipe, buildSpiceLine } from "../test/builders";
import { diffRecipes } from "./diff-recipes";

test("reports no line for a version rewritten for other base servings", () => {
  const previous = buildRecipe({ ingredients: [], spices: [buildSpiceLine({ amount: "1/3" })] });
  const current = { ...previous, baseServings: 4, spices: [buildSpiceLine({ amount: "2/3" })] };
  expect(diffRecipes(previous, current)).toEqual([{ kind: "servings", previous: 2, current: 4 }]);
});
