import Fraction from "fraction.js";

/**
 * An exact, non-negative number as a fraction in lowest terms: "2", "1/3", "3/2".
 * It is a string so that it passes through SQLite, JSON and form state unchanged.
 */
export type Amount = string;

/** The precision limit of an entered amount: nine decimal places. */
export const MAX_DENOMINATOR = 1_000_000_000;

export function toFraction(amount: Amount): Fraction {
  return new Fraction(amount);
}

export function toAmount(value: Fraction): Amount {
  return value.toFraction();
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return toAmount(amounts.reduce((sum, amount) => sum.add(amount), new Fraction(0)));
}

export function isZeroAmount(amount: Amount): boolean {
  return amount === "0";
}
