import * as fc from "fast-check";
import { PROPERTY_OPTIONS, recipeArbitrary, servingsArbitrary } from "../test/arbitraries";
import {
  buildIngredientAdjustment,
  buildIngredientLine,
  buildSaltAdjustment,
  buildSpiceLine,
  buildStep,
} from "../test/builders";
import { formatDiff } from "../test/format-diff";

test("orders rows as servings, spices, ingredients, salt, steps and ratings", () => {
  const current = {
    servings: 4,
    spices: [buildSpiceLine({ amount: "3/2" })],
    ingredients: [buildIngredientLine({ grams: "350" })],
    steps: [buildStep()],
    ratings: { aroma: 5, heat: 4 },
  };
  expect(formatDiff({ ratings: { aroma: 3, heat: 3 } }, current).rows).toEqual([
    "Servings 2 → 4",
    "Cumin +1 tsp",
    "Onion +100 g",
    "Salt 3.0 → 7.0 g",
    "Added step 1: Fry the onion",
    "Heat medium → hot",
    "Aroma 3 → 5",
  ]);
});

test("keeps the lines of a change of servings in the measured group", () => {
  const diff = formatDiff({}, { servings: 4 });
  expect(diff.rows).toEqual(["Servings 2 → 4", "Salt 3.0 → 6.0 g"]);
  expect(diff.measuredRows).toEqual(["Cumin +1 tsp", "Onion +300 g"]);
});

test("ignores an axis that only one log rates", () => {
  expect(formatDiff({ ratings: { heat: 3 } }, { ratings: { aroma: 5 } }).rows).toEqual([]);
});

test("shows a changed percentage beside the salt", () => {
  expect(formatDiff({}, { saltPercent: "4/5" })).toMatchObject({
    rows: ["Salt 3.0 → 2.4 g"],
    details: ["1% → 0.8%"],
  });
});

test("reports the percentage if the salt grams are equal", () => {
  expect(formatDiff({ ingredients: [] }, { ingredients: [], saltPercent: "4/5" }).rows).toEqual([
    "Salt 1% → 0.8%",
  ]);
});

test("reports adjusted salt", () => {
  expect(formatDiff({}, { adjustments: [buildSaltAdjustment("9/2")] })).toMatchObject({
    rows: ["Salt 3.0 → 4.5 g"],
    details: ["1% → 1.5%"],
  });
});

test("ignores salt that is adjusted back to the previous grams", () => {
  const current = { saltPercent: "2", adjustments: [buildSaltAdjustment("3")] };
  expect(formatDiff({ saltPercent: "101/100" }, current).rows).toEqual([]);
});

test("reports no salt change for an adjusted ingredient", () => {
  expect(
    formatDiff({}, { adjustments: [buildIngredientAdjustment(0, { grams: "400" })] }).rows,
  ).toEqual(["Onion +100 g"]);
});

test("reports only servings and salt for one recipe at any two servings", () => {
  fc.assert(
    fc.property(
      recipeArbitrary,
      servingsArbitrary,
      servingsArbitrary,
      (recipe, previous, current) => {
        const { rows } = formatDiff(
          { ...recipe, servings: previous },
          { ...recipe, servings: current },
        );
        expect(rows.filter((row) => !/^(Servings|Salt) /.test(row))).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("never shows a zero amount or difference", () => {
  const logArbitrary = fc
    .tuple(recipeArbitrary, servingsArbitrary)
    .map(([recipe, servings]) => ({ ...recipe, servings }));
  fc.assert(
    fc.property(logArbitrary, logArbitrary, (previous, current) => {
      expect(Object.values(formatDiff(previous, current)).flat().join(" ")).not.toMatch(/[ +−]0 /);
    }),
    PROPERTY_OPTIONS,
  );
});
