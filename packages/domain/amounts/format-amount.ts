import type Fraction from "fraction.js";
import { groupThousands } from "../format-count";
import { type Amount, isZeroAmount, MAX_DENOMINATOR, toAmount, toFraction } from "../model/amount";
import type { Quantity, ScaledIngredientLine, ScaledQuantity, SpiceUnit } from "../model/recipe";
import { convertToTeaspoons, toMeasurableQuantity } from "./spoons";

const FRACTION_GLYPHS: Record<Amount, string> = {
  "1/2": "½",
  "1/3": "⅓",
  "2/3": "⅔",
  "1/4": "¼",
  "3/4": "¾",
  "1/6": "⅙",
  "5/6": "⅚",
  "1/8": "⅛",
  "3/8": "⅜",
  "5/8": "⅝",
  "7/8": "⅞",
};

/** "1½" where a glyph exists, else "0.3" where two decimals are exact, else "1/16". */
function formatAsFraction(value: Fraction): string {
  const glyph = FRACTION_GLYPHS[toAmount(value.mod(1))];
  if (glyph) return value.lt(1) ? glyph : `${toAmount(value.floor())}${glyph}`;
  return value.divisible("1/100") ? value.toString() : value.toFraction(true);
}

/** Returns text for an input. `parseAmount` turns it back into exactly `amount`. */
export function formatAmountInput(amount: Amount, unit: SpiceUnit | "%"): string {
  const value = toFraction(amount);
  const isDecimalUnit = unit === "g" || unit === "%";
  return isDecimalUnit && value.divisible(1, MAX_DENOMINATOR)
    ? value.toString()
    : formatAsFraction(value);
}

/** Formats an amount as entered, with no rounding or conversion: "1½ tsp", "4.1 g". */
export function formatSpiceAmount({ amount, unit }: Quantity): string {
  return `${groupThousands(formatAmountInput(amount, unit))} ${unit}`;
}

/** Formats what the cook measures: "¾ tsp", "1 tbsp + ¾ tsp", "< ¼ tsp". */
export function formatScaledSpiceAmount({ roundedAmount, unit, isScaled }: ScaledQuantity): string {
  if (isZeroAmount(roundedAmount)) return unit === "g" ? "< 0.5 g" : "< ¼ tsp";
  if (isScaled && unit === "tbsp") return formatScaledTablespoons(roundedAmount);
  return formatSpiceAmount({ amount: roundedAmount, unit });
}

function formatScaledTablespoons(amount: Amount): string {
  const value = toFraction(amount);
  const quantity = toMeasurableQuantity({ amount, unit: "tbsp" });
  if (quantity.unit === "tbsp" || value.lt(1)) return formatSpiceAmount(quantity);

  return [
    formatSpiceAmount({ amount: toAmount(value.floor()), unit: "tbsp" }),
    formatSpiceAmount({ amount: convertToTeaspoons(toAmount(value.mod(1))), unit: "tsp" }),
  ].join(" + ");
}

/** Formats what the cook weighs. A garnish, saved with 0 g, gives "". */
export function formatScaledIngredientGrams({
  grams,
  roundedGrams,
}: Pick<ScaledIngredientLine, "grams" | "roundedGrams">): string {
  if (isZeroAmount(grams)) return "";
  return formatScaledSpiceAmount({
    amount: grams,
    roundedAmount: roundedGrams,
    unit: "g",
    isScaled: true,
  });
}

/** "1,000 g", "0.25 g". A weight with more than three decimals is rounded to one. */
export function formatGrams(grams: Amount): string {
  const value = toFraction(grams);
  const roundedValue = value.divisible("1/1000") ? value : value.round(1);
  if (roundedValue.equals(0) && value.gt(0)) return "< 0.1 g";
  return formatSpiceAmount({ amount: toAmount(roundedValue), unit: "g" });
}

/** Salt always has one decimal: "8.0 g". */
export function formatSaltGrams(grams: Amount): string {
  return `${groupThousands(toFraction(grams).toFixed(1))} g`;
}

/** "0.8%". */
export function formatPercent(percent: Amount): string {
  return `${formatAmountInput(percent, "%")}%`;
}
