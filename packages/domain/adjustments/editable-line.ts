import { toMeasurableQuantity } from "../amounts/spoons";
import { type Amount, isZeroAmount, MAX_DENOMINATOR, toAmount, toFraction } from "../model/amount";
import type {
  IngredientLine,
  ScaledIngredientLine,
  ScaledSpiceLine,
  SpiceLine,
} from "../model/recipe";

/** Prefers `roundedAmount`. Where that is 0, returns `exactAmount` at the precision of an input. */
function getEditableAmount(exactAmount: Amount, roundedAmount: Amount): Amount {
  if (!isZeroAmount(roundedAmount)) return roundedAmount;

  const value = toFraction(exactAmount);
  if (value.d <= MAX_DENOMINATOR) return exactAmount;
  return toAmount(value.mul(MAX_DENOMINATOR).ceil().div(MAX_DENOMINATOR));
}

/** Converts a scaled line to the line that a user would enter for it. Its amount is never 0. */
export function toEditableSpiceLine(line: ScaledSpiceLine): SpiceLine {
  const { name, unit, phase, stockId } = line;
  const quantity = { amount: getEditableAmount(line.amount, line.roundedAmount), unit };
  return { name, phase, stockId, ...(line.isScaled ? toMeasurableQuantity(quantity) : quantity) };
}

/** Converts a scaled line to the line that a user would enter for it. Only a garnish has 0 g. */
export function toEditableIngredientLine(line: ScaledIngredientLine): IngredientLine {
  const { name, countsForSalt } = line;
  return { name, grams: getEditableAmount(line.grams, line.roundedGrams), countsForSalt };
}
