import { type Amount, toAmount, toFraction } from "../model/amount";
import type { Quantity } from "../model/recipe";

const TEASPOONS_PER_TABLESPOON = 3;

export function convertToTeaspoons(tablespoons: Amount): Amount {
  return toAmount(toFraction(tablespoons).mul(TEASPOONS_PER_TABLESPOON));
}

/** Converts tablespoons to teaspoons, unless they are a multiple of ½ tbsp from 1 tbsp up. */
export function toMeasurableQuantity({ amount, unit }: Quantity): Quantity {
  const value = toFraction(amount);
  if (unit !== "tbsp" || (value.gte(1) && value.divisible("1/2"))) return { amount, unit };
  return { amount: convertToTeaspoons(amount), unit: "tsp" };
}
