import { z } from "zod";
import { nameSchema } from "./recipe";
import { createTextSchema } from "./text";

const MAX_STOCK_NOTE_LENGTH = 300;

export const spiceStockSchema = z.object({
  id: z.string(),
  name: nameSchema,
  inStock: z.boolean(),
  openedOn: z.iso.date("Choose a date").nullable(),
  note: createTextSchema(MAX_STOCK_NOTE_LENGTH).nullable(),
});
