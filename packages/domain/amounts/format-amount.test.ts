import * as fc from "fast-check";
import { SPICE_UNITS } from "../model/recipe";
import { amountArbitrary, PROPERTY_OPTIONS } from "../test/arbitraries";
import {
  formatAmountInput,
  formatGrams,
  formatPercent,
  formatSaltGrams,
  formatSpiceAmount,
} from "./format-amount";
import { parseAmount } from "./parse-amount";

test.each([
  ["3/2", "tsp", "1½ tsp"],
  ["1/3", "tsp", "⅓ tsp"],
  ["3/10", "tsp", "0.3 tsp"],
  ["17/16", "tsp", "1 1/16 tsp"],
  ["1/4", "tbsp", "¼ tbsp"],
  ["3/2", "g", "1.5 g"],
  ["1000", "g", "1,000 g"],
  ["1/2", "piece", "½ piece"],
])("formats %s %s as entered", (amount, unit, expected) => {
  expect(formatSpiceAmount({ amount, unit })).toBe(expected);
});

test.each([
  ["0", "0 g"],
  ["1/4", "0.25 g"],
  ["3500/3", "1,166.7 g"],
  ["1/30", "< 0.1 g"],
])("formats %s grams as %s", (grams, expected) => {
  expect(formatGrams(grams)).toBe(expected);
});

test("formats salt with one decimal", () => {
  expect(formatSaltGrams("8")).toBe("8.0 g");
});

test("formats a percentage as a decimal", () => {
  expect(formatPercent("3/4")).toBe("0.75%");
});

test("omits the thousands separator from input text", () => {
  expect(formatAmountInput("1000", "g")).toBe("1000");
});

test("input text parses back to the same amount", () => {
  fc.assert(
    fc.property(amountArbitrary, fc.constantFrom(...SPICE_UNITS, "%"), (amount, unit) => {
      expect(parseAmount(formatAmountInput(amount, unit))).toEqual({ ok: true, amount });
    }),
    PROPERTY_OPTIONS,
  );
});
