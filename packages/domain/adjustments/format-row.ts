import {
  formatSaltGrams,
  formatScaledIngredientGrams,
  formatScaledSpiceAmount,
} from "../amounts/format-amount";
import type { LogAdjustment } from "../model/cook-log";
import type { ScaledRecipe } from "../model/recipe";
import { formatSaltBasis, formatSaltTeaspoons, hasSaltBasis } from "../scaling/salt";
import type { IngredientRow, SaltRow, SpiceRow } from "./adjustment-rows";
import { applyAdjustments } from "./apply-adjustments";

export interface FormattedRow {
  name: string;
  /** What went in: "3 tsp", "Left out", or "" for a line without an amount. */
  amountText: string;
  /** "Planned 2 tsp" or "Not in the recipe". Null for a line without an adjustment. */
  plannedText: string | null;
}

const UNPLANNED_TEXT = "Not in the recipe";

export function formatSpiceRow(row: SpiceRow): FormattedRow {
  return formatLineRow(row, formatScaledSpiceAmount);
}

export function formatIngredientRow(row: IngredientRow): FormattedRow {
  return formatLineRow(row, formatScaledIngredientGrams);
}

export function formatSaltRow(
  { planned, actual, adjustment }: SaltRow,
  snapshot: ScaledRecipe,
): FormattedRow {
  const isPlanned = hasSaltBasis(snapshot);
  const plannedText = isPlanned ? `Planned ${formatSaltGrams(planned)}` : UNPLANNED_TEXT;
  return {
    name: "Salt",
    amountText: isPlanned || adjustment ? formatSaltGrams(actual) : "",
    plannedText: adjustment && plannedText,
  };
}

/** "1.5% of 300 g · ≈ ¾ tsp", after `adjustments` are applied. */
export function formatSaltCaption(snapshot: ScaledRecipe, adjustments: LogAdjustment[]): string {
  const recipe = applyAdjustments(snapshot, adjustments);
  const parts = [
    hasSaltBasis(recipe) && formatSaltBasis(recipe),
    formatSaltTeaspoons(recipe.saltGrams),
  ];
  return parts.filter(Boolean).join(" · ") || "No weights to calculate it from";
}

function formatLineRow<Row extends SpiceRow | IngredientRow>(
  { line: { name }, planned, actual, adjustment }: Row,
  formatAmount: (line: Row["line"]) => string,
): FormattedRow {
  const amountText = actual ? formatAmount(actual) : "Left out";
  if (!adjustment) return { name, amountText, plannedText: null };
  if (!planned) return { name, amountText, plannedText: UNPLANNED_TEXT };

  const prefix = planned.name === name ? "Planned" : `Planned ${planned.name}`;
  return {
    name,
    amountText,
    plannedText: `${prefix} ${formatAmount(planned) || "with no weight"}`,
  };
}
