import { z } from "zod";
import { groupThousands } from "../format-count";
import { MAX_DENOMINATOR, toAmount, toFraction } from "../model/amount";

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
