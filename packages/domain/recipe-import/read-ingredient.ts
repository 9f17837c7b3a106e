import { formatAmountInput } from "../amounts/format-amount";
import { isZeroAmount } from "../model/amount";
import { ingredientLineSchema } from "../schemas/recipe";
import { toIngredientFormValues } from "../unit-conversion/ingredient-form";
import { getDefaultCountsForSalt } from "../unit-conversion/ingredient-table";
import { calculateWeight, toIngredientMeasure } from "./item-weight";
import { toLineName } from "./normalize-line";
import type { ParsedItem } from "./parse-item";
import type { LineOutcome } from "./review";

/** A size affects the estimate, and says nothing once the line is in grams. */
const SIZE_PREFIX = /^(?:(?:small|medium|large|big|sized?|cloves?|cans?|tins?|of)[ -])+(?=\w)/i;

/** `isGarnish` lets a line without an amount be imported with 0 g. */
export function readIngredient(item: ParsedItem, isGarnish: boolean): LineOutcome {
  const name = toLineName(item.name.replace(SIZE_PREFIX, ""));
  const countsForSalt = getDefaultCountsForSalt(name);
  if (isGarnish && item.doubt === "missingAmount" && !item.hasMultipleItems) {
    return { kind: "ingredient", line: { name, grams: "0", countsForSalt }, estimateText: null };
  }

  const weight = calculateWeight(item);
  let reason = item.doubt ?? weight.doubt;
  if (!reason && weight.conversion) {
    const { grams, estimateText } = weight.conversion;
    const line = { name, grams, countsForSalt };
    const isValid = !isZeroAmount(grams) && ingredientLineSchema.safeParse(line).success;
    if (isValid) return { kind: "ingredient", line, estimateText };
    reason = "outOfRange";
  }

  const measure = item.measures[0] && toIngredientMeasure(name, item.measures[0]);
  const values = {
    ...toIngredientFormValues({ name: item.name, countsForSalt }),
    ...(measure && { amount: formatAmountInput(measure.amount, "piece"), unit: measure.unit }),
  };
  return {
    kind: "doubtful",
    reason: reason ?? "unknownWeight",
    draft: { target: "ingredient", values },
  };
}
