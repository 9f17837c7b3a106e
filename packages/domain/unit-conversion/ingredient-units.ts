import type { Amount } from "../model/amount";

/** The units in which an ingredient can be entered. It is always stored in grams. */
export const INGREDIENT_UNITS = [
  "g",
  "piece",
  "cup",
  "tbsp",
  "tsp",
  "ml",
  "can",
  "kg",
  "oz",
  "lb",
] as const;

export type IngredientUnit = (typeof INGREDIENT_UNITS)[number];

export interface IngredientMeasure {
  name: string;
  amount: Amount;
  unit: IngredientUnit;
}

export const GRAMS_PER_UNIT = { g: "1", kg: "1000", oz: "28.349523125", lb: "453.59237" };
export const MILLILITERS_PER_UNIT = { ml: 1, tsp: 5, tbsp: 15, cup: 240 };

export function isWeightUnit(unit: string): unit is keyof typeof GRAMS_PER_UNIT {
  return unit in GRAMS_PER_UNIT;
}

export function isVolumeUnit(unit: string): unit is keyof typeof MILLILITERS_PER_UNIT {
  return unit in MILLILITERS_PER_UNIT;
}
