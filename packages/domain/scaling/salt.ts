import Fraction from "fraction.js";
import { formatGrams, formatPercent, formatScaledSpiceAmount } from "../amounts/format-amount";
import { type Amount, isZeroAmount, sumAmounts, toAmount, toFraction } from "../model/amount";
import type { IngredientLine, ScaledRecipe } from "../model/recipe";
import { scaleQuantity } from "./scale-line";

type SaltBasis = Pick<ScaledRecipe, "countedGrams" | "saltPercent">;

const FINE_SALT_TEASPOONS_PER_GRAM = new Fraction(1, 6);
const MAX_PERCENT_DECIMAL_COUNT = 6;

/** Replaces the salt figure when `hasSaltBasis` is false. */
export const NO_SALT_BASIS_MESSAGE = "Add ingredient weights to calculate salt.";

export function hasSaltBasis({ countedGrams }: Pick<SaltBasis, "countedGrams">): boolean {
  return !isZeroAmount(countedGrams);
}

export function calculateCountedGrams(ingredients: readonly IngredientLine[]): Amount {
  return sumAmounts(ingredients.filter((line) => line.countsForSalt).map((line) => line.grams));
}

export function roundSaltGrams(grams: Amount): Amount {
  return toAmount(toFraction(grams).round(1));
}

export function calculateSaltGrams({ countedGrams, saltPercent }: SaltBasis): Amount {
  return roundSaltGrams(toAmount(toFraction(countedGrams).mul(saltPercent).div(100)));
}

/**
 * The inverse of `calculateSaltGrams`: the percentage with the fewest decimals that gives
 * `saltGrams`. Returns null if `countedGrams` is 0.
 */
export function calculateSaltPercent({
  countedGrams,
  saltGrams,
}: Pick<ScaledRecipe, "countedGrams" | "saltGrams">): Amount | null {
  if (isZeroAmount(countedGrams)) return null;

  const exactPercent = toFraction(saltGrams).div(countedGrams).mul(100);
  for (let decimalCount = 1; decimalCount < MAX_PERCENT_DECIMAL_COUNT; decimalCount++) {
    const saltPercent = toAmount(exactPercent.round(decimalCount));
    if (calculateSaltGrams({ countedGrams, saltPercent }) === saltGrams) return saltPercent;
  }
  return toAmount(exactPercent.round(MAX_PERCENT_DECIMAL_COUNT));
}

/** "0.8% of 1,000 g". */
export function formatSaltBasis({ countedGrams, saltPercent }: SaltBasis): string {
  return `${formatPercent(saltPercent)} of ${formatGrams(countedGrams)}`;
}

/** Formats the volume of fine salt: "≈ 1¼ tsp", "< ¼ tsp", or null for no salt. */
export function formatSaltTeaspoons(saltGrams: Amount): string | null {
  if (isZeroAmount(saltGrams)) return null;

  const teaspoons = scaleQuantity({ amount: saltGrams, unit: "tsp" }, FINE_SALT_TEASPOONS_PER_GRAM);
  const text = formatScaledSpiceAmount(teaspoons);
  return isZeroAmount(teaspoons.roundedAmount) ? text : `≈ ${text}`;
}
