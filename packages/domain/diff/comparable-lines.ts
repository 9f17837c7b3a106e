import Fraction from "fraction.js";
import { listAdjustmentRows } from "../adjustments/adjustment-rows";
import type { CookLogContent } from "../model/cook-log";
import type { ScaledQuantity, ScaledRecipe } from "../model/recipe";
import { sortSpicesByPhase } from "../recipe/group-spices-by-phase";
import { scaleQuantity, toUnroundedQuantity } from "../scaling/scale-line";
import type { LineIdentity } from "./log-change";

/** The shape in which spice and ingredient lines are compared. A spice always has its `phase`. */
export type ComparableLine = LineIdentity & ScaledQuantity & { isAdjusted: boolean };

/** Lists a log's actual lines in display order, as they would be shown for `servings`. */
export function listComparableLines(
  { snapshot, adjustments }: CookLogContent,
  servings: number,
): { spices: ComparableLine[]; ingredients: ComparableLine[] } {
  const rows = listAdjustmentRows(snapshot, adjustments);
  const spices = sortSpicesByPhase(rows.spices).flatMap<ComparableLine>(({ actual, adjustment }) =>
    actual ? { ...actual, target: "spice", isAdjusted: adjustment !== null } : [],
  );
  const ingredients = rows.ingredients.flatMap<ComparableLine>(({ actual, adjustment }) => {
    if (!actual) return [];
    return {
      target: "ingredient",
      name: actual.name,
      phase: null,
      amount: actual.grams,
      roundedAmount: actual.roundedGrams,
      unit: "g",
      isScaled: actual.grams !== actual.roundedGrams,
      isAdjusted: adjustment !== null,
    };
  });
  if (servings === snapshot.servings) return { spices, ingredients };

  return {
    spices: spices.map((line) => rescaleLine(line, snapshot, servings)),
    ingredients: ingredients.map((line) => rescaleLine(line, snapshot, servings)),
  };
}

function rescaleLine(
  line: ComparableLine,
  snapshot: ScaledRecipe,
  servings: number,
): ComparableLine {
  const quantity = scaleQuantity(line, new Fraction(servings, snapshot.servings));
  const isAsEntered = servings === snapshot.baseServings && !line.isAdjusted;
  return { ...line, ...(isAsEntered ? toUnroundedQuantity(quantity) : quantity) };
}
