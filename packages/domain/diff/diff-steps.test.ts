import * as fc from "fast-check";
import { PROPERTY_OPTIONS, stepArbitrary } from "../test/arbitraries";
import { buildStep } from "../test/builders";
import { formatDiff } from "../test/format-diff";

const [temper, fry, stir, simmer] = ["Temper", "Fry", "Stir", "Simmer"].map((text) =>
  buildStep({ text, minutes: 15 }),
);

function formatRows(previous, current) {
  return formatDiff({ steps: previous }, { steps: current }).rows;
}

test.each([
  [40, "Step 4: 15 → 40 min"],
  [null, "Step 4: 15 min → no time"],
])("reports a change to %s minutes", (minutes, expected) => {
  expect(
    formatRows([temper, fry, stir, simmer], [temper, fry, stir, { ...simmer, minutes }]),
  ).toEqual([expected]);
});

test("reports a removed step by its previous number", () => {
  expect(formatRows([temper, fry, simmer], [temper, simmer])).toEqual(["Removed step 2: Fry"]);
});

test("matches a retimed step after an insertion", () => {
  expect(formatRows([fry], [temper, { ...fry, minutes: 5 }])).toEqual([
    "Added step 1: Temper",
    "Step 2: 15 → 5 min",
  ]);
});

test("reports a new order once", () => {
  expect(formatRows([temper, fry, simmer], [fry, simmer, temper])).toEqual(["Steps reordered"]);
});

test("reports one row for one inserted step, also among duplicates", () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary), stepArbitrary, fc.nat(10), (steps, step, index) => {
      const current = [...steps.slice(0, index), step, ...steps.slice(index)];
      expect(formatRows(steps, current)).toEqual([
        expect.stringMatching(`^Added step \\d+: ${step.text}$`),
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});
