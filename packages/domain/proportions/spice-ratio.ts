import Fraction from "fraction.js";
import { type Amount, toAmount, toFraction } from "../model/amount";
import type { SpiceLine } from "../model/recipe";
import { calculateSpiceShares } from "./spice-shares";

interface RatioTerm {
  key: string;
  name: string;
  /** "3", or "6.7" in the decimal form. */
  value: string;
}

const MAX_INTEGER_TERM = 99;

function roundToDecigrams(grams: Amount): Fraction {
  return toFraction(grams).mul(10).round();
}

/**
 * Calculates the simplest integer ratio, largest term first. If a term would be 0 or above 99,
 * every term has one decimal instead, with the smallest spice as 1.0.
 */
export function calculateSpiceRatio(spices: readonly SpiceLine[]): RatioTerm[] {
  const { shares } = calculateSpiceShares(spices);
  const smallestShare = shares.at(-1);
  if (!smallestShare) return [];

  const weights = shares.map((share) => roundToDecigrams(share.grams));
  const divisor = weights.reduce((gcd, weight) => gcd.gcd(weight), new Fraction(0));
  const hasIntegerForm = weights.every(
    (weight) => weight.gt(0) && weight.div(divisor).lte(MAX_INTEGER_TERM),
  );

  return shares.map(({ key, name, grams }) => ({
    key,
    name,
    value: hasIntegerForm
      ? toAmount(roundToDecigrams(grams).div(divisor))
      : toFraction(grams).div(smallestShare.grams).toFixed(1),
  }));
}
