import { z } from "zod";
import { parseAmount } from "../amounts/parse-amount";
import { type Amount, toFraction } from "../model/amount";

interface AmountFieldOptions<Output> {
  /** The model's rule for the value, such as `ingredientLineSchema.shape.grams`. */
  schema: z.ZodType<Output, Amount>;
  /** The value of an empty field. Without it, the field is required. */
  emptyAmount?: Amount;
  /** Replaces "Enter an amount" for an empty required field. */
  requiredMessage?: string;
}

/** Creates the schema of a text input whose value is an `Amount`. */
export function createAmountFieldSchema<Output>({
  schema,
  emptyAmount = "",
  requiredMessage,
}: AmountFieldOptions<Output>) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const result = parseAmount(text || emptyAmount);
      if (result.ok) return result.amount;

      const message = text === "" && requiredMessage ? requiredMessage : result.message;
      context.issues.push({ code: "custom", message, input: text });
      return z.NEVER;
    })
    .pipe(schema);
}

/**
 * Creates the schema of a text input whose value is an integer. Empty text reaches `schema` as
 * null and unparsable text as NaN, so that its message, which states the range, covers both.
 */
export function createIntegerFieldSchema<Output>(schema: z.ZodType<Output, number | null>) {
  return z
    .string()
    .trim()
    .transform((text) => {
      if (text === "") return null;
      const result = parseAmount(text);
      return result.ok ? toFraction(result.amount).valueOf() : Number.NaN;
    })
    .pipe(schema);
}
