import * as fc from "fast-check";
import Fraction from "fraction.js";
import { toAmount } from "../model/amount";
import { MAX_SERVINGS, MIN_SERVINGS, SPICE_PHASES, SPICE_UNITS } from "../model/recipe";

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 300 };

function createAmountArbitrary(maximum: number) {
  return fc
    .constantFrom(1, 2, 3, 4, 7, 8, 10, 16, 100, 1_000, 1_000_000_000)
    .chain((denominator) =>
      fc
        .integer({ min: 1, max: maximum * denominator })
        .map((numerator) => toAmount(new Fraction(numerator, denominator))),
    );
}

export const amountArbitrary = fc.oneof(createAmountArbitrary(3), createAmountArbitrary(1_000));
export const servingsArbitrary = fc.integer({ min: MIN_SERVINGS, max: MAX_SERVINGS });

/** Names and texts come from short lists, so that duplicates are common. */
export const spiceLineArbitrary = fc.record({
  name: fc.constantFrom("Cumin", "cumin", "Chilli", "Clove"),
  amount: amountArbitrary,
  unit: fc.constantFrom(...SPICE_UNITS),
  phase: fc.constantFrom(...SPICE_PHASES),
  stockId: fc.constant(null),
});

const ingredientLineArbitrary = fc.record({
  name: fc.constantFrom("Onion", "Tomato", "Chilli"),
  grams: fc.oneof(fc.constant("0"), amountArbitrary),
  countsForSalt: fc.boolean(),
});

export const stepArbitrary = fc.record({
  text: fc.constantFrom("Stir", "Fry", "Simmer"),
  minutes: fc.constantFrom(null, 2, 5),
});

export const recipeArbitrary = fc.record({
  baseServings: servingsArbitrary,
  saltPercent: createAmountArbitrary(3),
  spices: fc.array(spiceLineArbitrary, { minLength: 1, maxLength: 8 }),
  ingredients: fc.array(ingredientLineArbitrary, { maxLength: 5 }),
  steps: fc.array(stepArbitrary, { maxLength: 6 }),
});
