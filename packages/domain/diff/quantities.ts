import { convertToTeaspoons } from "../amounts/spoons";
import { groupBy } from "../group-by";
import { isZeroAmount, sumAmounts, toAmount, toFraction } from "../model/amount";
import type { Quantity, ScaledQuantity, SpiceUnit } from "../model/recipe";

/** Expresses tablespoons in teaspoons. No other unit converts. */
export function normalizeQuantity(quantity: ScaledQuantity): ScaledQuantity {
  if (quantity.unit !== "tbsp") return quantity;
  return {
    amount: convertToTeaspoons(quantity.amount),
    roundedAmount: convertToTeaspoons(quantity.roundedAmount),
    unit: "tsp",
    isScaled: quantity.isScaled,
  };
}

/** Returns one total for each normalized unit. A garnish, which has no amount, adds none. */
export function sumQuantities(
  quantities: readonly ScaledQuantity[],
): Map<SpiceUnit, ScaledQuantity> {
  const groups = groupBy(
    quantities.filter((quantity) => !isZeroAmount(quantity.amount)),
    (quantity) => normalizeQuantity(quantity).unit,
  );
  const totals = new Map<SpiceUnit, ScaledQuantity>();
  for (const [normalizedUnit, group] of groups) {
    const hasOneUnit = group.every((quantity) => quantity.unit === group[0].unit);
    const terms = hasOneUnit ? group : group.map(normalizeQuantity);
    totals.set(normalizedUnit, {
      amount: sumAmounts(terms.map((term) => term.amount)),
      roundedAmount: sumAmounts(terms.map((term) => term.roundedAmount)),
      unit: hasOneUnit ? group[0].unit : normalizedUnit,
      isScaled: terms.some((term) => term.isScaled),
    });
  }
  return totals;
}

/**
 * Returns the absolute difference of the rounded amounts in a single unit, because a signed
 * "−1 tbsp + ¾ tsp" would be ambiguous.
 */
export function calculateDifference(previous: ScaledQuantity, current: ScaledQuantity): Quantity {
  const difference = toFraction(current.roundedAmount).sub(previous.roundedAmount).abs();
  const isMeasurable = current.unit !== "tbsp" || difference.divisible("1/2");
  if (previous.unit === current.unit && isMeasurable) {
    return { amount: toAmount(difference), unit: current.unit };
  }

  const teaspoons = toFraction(normalizeQuantity(current).roundedAmount).sub(
    normalizeQuantity(previous).roundedAmount,
  );
  return { amount: toAmount(teaspoons.abs()), unit: "tsp" };
}
