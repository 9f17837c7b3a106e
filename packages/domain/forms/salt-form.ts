import { z } from "zod";
import { roundSaltGrams } from "../scaling/salt";
import { adjustedSaltGramsSchema } from "../schemas/cook-log";
import { createAmountFieldSchema } from "./amount-field";

/** The form of a log's salt adjustment. */
export const saltFormSchema = z.object({
  saltGrams: createAmountFieldSchema({ schema: adjustedSaltGramsSchema }).transform(roundSaltGrams),
});
