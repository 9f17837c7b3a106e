import { z } from "zod";
import { adjustedSaltGramsSchema } from "../model/cook-log";
import { roundSaltGrams } from "../scaling/salt";
import { createAmountFieldSchema } from "./amount-field";

/** The form of a log's salt adjustment. */
export const saltFormSchema = z.object({
  saltGrams: createAmountFieldSchema({ schema: adjustedSaltGramsSchema }).transform(roundSaltGrams),
});
