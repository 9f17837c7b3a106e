import { formatScaledSpiceAmount } from "../amounts/format-amount";
import { formatSaltBasis } from "../scaling/salt";
import {
  buildCookLogContent,
  buildIngredientAdjustment,
  buildSaltAdjustment,
  buildSpiceAdjustment,
} from "../test/builders";
import { applyAdjustments } from "./apply-adjustments";

const { snapshot } = buildCookLogContent({ servings: 4 });

test("leaves the snapshot unchanged", () => {
  applyAdjustments(snapshot, [buildSpiceAdjustment(0, { amount: "3" })]);
  expect(formatScaledSpiceAmount(snapshot.spices[0])).toBe("2 tsp");
});

test("shows an adjusted amount as entered", () => {
  const { spices } = applyAdjustments(snapshot, [
    buildSpiceAdjustment(0, { amount: "1/8", unit: "tbsp" }),
  ]);
  expect(spices.map(formatScaledSpiceAmount)).toEqual(["⅛ tbsp"]);
});

test("keeps the logged salt if an ingredient is omitted", () => {
  expect(applyAdjustments(snapshot, [buildIngredientAdjustment(0, null)])).toMatchObject({
    ingredients: [],
    saltGrams: "6",
  });
});

test("restates the basis of adjusted salt", () => {
  expect(formatSaltBasis(applyAdjustments(snapshot, [buildSaltAdjustment("9")]))).toBe(
    "1.5% of 600 g",
  );
});
