import { z } from "zod";
import { formatAmountInput } from "../amounts/format-amount";
import { parseAmount } from "../amounts/parse-amount";
import { createAmountFieldSchema } from "../forms/amount-field";
import { isZeroAmount } from "../model/amount";
import type { IngredientLine } from "../model/recipe";
import { amountSchema } from "../schemas/amount";
import { ingredientLineSchema } from "../schemas/recipe";
import { convertToGrams, type GramConversion } from "./convert-to-grams";
import { INGREDIENT_UNITS } from "./ingredient-units";

const gramsSchema = ingredientLineSchema.shape.grams;
const amountFieldSchema = createAmountFieldSchema({ schema: amountSchema, emptyAmount: "0" });
const gramsFieldSchema = createAmountFieldSchema({
  schema: gramsSchema,
  requiredMessage: "Dabba doesn't know this weight. Enter it in grams",
});

const fieldsSchema = ingredientLineSchema.extend({
  /** In `unit`. Empty for a garnish. */
  amount: z.string(),
  unit: z.enum(INGREDIENT_UNITS),
  /** Overrides the converted weight unless it is empty. Ignored when `unit` is "g". */
  grams: z.string(),
});

export type IngredientFormValues = z.input<typeof fieldsSchema>;

/** Returns the result of parsing the line's weight, and the field that any error belongs to. */
function parseGrams({ name, unit, ...values }: IngredientFormValues) {
  const amount = amountFieldSchema.safeParse(values.amount);
  if (!amount.success) return { field: "amount", result: amount };

  const convertedGrams = isZeroAmount(amount.data)
    ? amount.data
    : convertToGrams({ name, unit, amount: amount.data })?.grams;
  const isOverridden = unit !== "g" && values.grams.trim() !== "";
  return isOverridden || !convertedGrams
    ? { field: "grams", result: gramsFieldSchema.safeParse(values.grams) }
    : { field: "amount", result: gramsSchema.safeParse(convertedGrams) };
}

/** Turns the ingredient sheet's fields into an `IngredientLine`. */
export const ingredientFormSchema = fieldsSchema
  .superRefine((values, context) => {
    const { field, result } = parseGrams(values);
    for (const { message } of result.error?.issues ?? []) {
      context.addIssue({ code: "custom", path: [field], message });
    }
  })
  .transform((values) => ({
    name: values.name,
    grams: parseGrams(values).result.data ?? "",
    countsForSalt: values.countsForSalt,
  }))
  .pipe(ingredientLineSchema);

/** Returns the sheet's initial values for a saved, partly known or new line. */
export function toIngredientFormValues(line: Partial<IngredientLine> = {}): IngredientFormValues {
  const { name = "", grams = "0", countsForSalt = true } = line;
  const amount = isZeroAmount(grams) ? "" : formatAmountInput(grams, "g");
  return { name, amount, unit: "g", grams: "", countsForSalt };
}

/** Converts the fields as typed so far. Returns null for an invalid amount or an unknown weight. */
export function previewGramConversion({
  name,
  amount,
  unit,
}: Pick<IngredientFormValues, "name" | "amount" | "unit">): GramConversion | null {
  const result = parseAmount(amount);
  return result.ok ? convertToGrams({ name, unit, amount: result.amount }) : null;
}
