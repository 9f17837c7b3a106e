import Fraction from "fraction.js";
import { z } from "zod";
import { groupThousands } from "../format-count";

/**
 * An exact, non-negative number as a fraction in lowest terms: "2", "1/3", "3/2".
 * It is a string so that it passes through SQLite, JSON and form state unchanged.
 */
export type Amount = string;

/** The precision limit of an entered amount: nine decimal places. */
export const MAX_DENOMINATOR = 1_000_000_000;

/** 1,000 digits hold the common denominator of a full list of entered amounts. */
export const amountSchema = z
  .string()
  .regex(/^\d{1,1000}(\/[1-9]\d{0,999})?$/, { error: "Enter a number", abort: true })
  .overwrite((amount) => toAmount(toFraction(amount)));

/** The rule for an amount that the user enters. `suffix` follows `maximum` in the message. */
export function createEnteredAmountSchema(maximum: number, suffix = "") {
  return amountSchema
    .refine(
      (amount) => toFraction(amount).lte(maximum),
      `Use ${groupThousands(maximum)}${suffix} or less`,
    )
    .refine((amount) => toFraction(amount).d <= MAX_DENOMINATOR, "Use fewer digits");
}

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
