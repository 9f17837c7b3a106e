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

export const GRAMS_PER_UNIT: Partial<Record<IngredientUnit, string>> = {
  g: "1",
  kg: "1000",
  oz: "28.349523125",
  lb: "453.59237",
};

export const MILLILITERS_PER_CUP = 240;

export const MILLILITERS_PER_UNIT: Partial<Record<IngredientUnit, number>> = {
  ml: 1,
  tsp: 5,
  tbsp: 15,
  cup: MILLILITERS_PER_CUP,
};
