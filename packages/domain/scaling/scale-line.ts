import type Fraction from "fraction.js";
import { type Amount, toAmount, toFraction } from "../model/amount";
import type {
  IngredientLine,
  Quantity,
  ScaledIngredientLine,
  ScaledQuantity,
  ScaledSpiceLine,
  SpiceLine,
  SpiceUnit,
} from "../model/recipe";

/** 1/12 tbsp is ¼ tsp. */
const ROUNDING_RULES: Record<SpiceUnit, { increment: Amount; minimum: Amount }> = {
  tsp: { increment: "1/4", minimum: "0" },
  tbsp: { increment: "1/12", minimum: "0" },
  g: { increment: "1/2", minimum: "0" },
  pinch: { increment: "1", minimum: "1" },
  piece: { increment: "1", minimum: "1" },
};

export function toUnroundedQuantity({ amount, unit }: Quantity): ScaledQuantity {
  return { amount, unit, roundedAmount: amount, isScaled: false };
}

/** Multiplies and rounds, ties up. A `factor` of 1 leaves the amount as entered. */
export function scaleQuantity({ amount, unit }: Quantity, factor: Fraction): ScaledQuantity {
  if (factor.equals(1)) return toUnroundedQuantity({ amount, unit });

  const { increment, minimum } = ROUNDING_RULES[unit];
  const value = toFraction(amount).mul(factor);
  const roundedAmount = value.lt(minimum) ? minimum : toAmount(value.roundTo(increment));
  return { amount: toAmount(value), unit, roundedAmount, isScaled: true };
}

export function scaleSpiceLine(line: SpiceLine, factor: Fraction): ScaledSpiceLine {
  const { name, phase, stockId } = line;
  return { name, phase, stockId, ...scaleQuantity(line, factor) };
}

export function scaleIngredientLine(line: IngredientLine, factor: Fraction): ScaledIngredientLine {
  const { name, countsForSalt } = line;
  const { amount, roundedAmount } = scaleQuantity({ amount: line.grams, unit: "g" }, factor);
  return { name, countsForSalt, grams: amount, roundedGrams: roundedAmount };
}
