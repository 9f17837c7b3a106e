import { applyAdjustments } from "../adjustments/apply-adjustments";
import { buildRecipe, buildSpiceAdjustment } from "../test/builders";
import { convertSpicesToBase } from "./convert-spices-to-base";
import { scaleRecipe } from "./scale-recipe";

test("inverts scaling without its rounding", () => {
  const snapshot = scaleRecipe(buildRecipe({ baseServings: 3 }), 1);
  expect(convertSpicesToBase(snapshot)).toMatchObject([{ amount: "1", unit: "tsp" }]);
});

test("converts an adjusted amount", () => {
  const adjustments = [buildSpiceAdjustment(0, { amount: "3" })];
  const recipe = applyAdjustments(scaleRecipe(buildRecipe(), 4), adjustments);
  expect(convertSpicesToBase(recipe)).toMatchObject([{ amount: "3/2", unit: "tsp" }]);
});
