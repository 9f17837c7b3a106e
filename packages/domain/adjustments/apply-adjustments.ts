import type { LogAdjustment } from "../model/cook-log";
import type { ScaledRecipe } from "../model/recipe";
import { calculateCountedGrams, calculateSaltPercent } from "../scaling/salt";
import { listAdjustmentRows } from "./adjustment-rows";

/**
 * Returns the recipe as it was actually cooked. Ingredient adjustments leave the salt and its
 * basis unchanged; a salt adjustment restates the basis from the actual ingredients.
 */
export function applyAdjustments(
  snapshot: ScaledRecipe,
  adjustments: readonly LogAdjustment[],
): ScaledRecipe {
  const rows = listAdjustmentRows(snapshot, adjustments);
  const spices = rows.spices.flatMap((row) => row.actual ?? []);
  const ingredients = rows.ingredients.flatMap((row) => row.actual ?? []);
  if (!rows.salt.adjustment) return { ...snapshot, spices, ingredients };

  const saltGrams = rows.salt.actual;
  const countedGrams = calculateCountedGrams(ingredients);
  const saltPercent = calculateSaltPercent({ countedGrams, saltGrams }) ?? snapshot.saltPercent;
  return { ...snapshot, spices, ingredients, saltGrams, countedGrams, saltPercent };
}
