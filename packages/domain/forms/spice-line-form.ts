import type { z } from "zod";
import { formatAmountInput } from "../amounts/format-amount";
import type { SpiceLine } from "../model/recipe";
import { spiceLineSchema } from "../schemas/recipe";
import { createAmountFieldSchema } from "./amount-field";

export const spiceLineFormSchema = spiceLineSchema.extend({
  amount: createAmountFieldSchema({ schema: spiceLineSchema.shape.amount }),
});

export type SpiceLineFormValues = z.input<typeof spiceLineFormSchema>;

export function toSpiceLineFormValues(line: SpiceLine): SpiceLineFormValues {
  return { ...line, amount: formatAmountInput(line.amount, line.unit) };
}
