import { z } from "zod";
import { toCalendarDate } from "../dates/calendar-date";
import { nameSchema } from "./recipe";
import { createTextSchema } from "./text";

const MAX_STOCK_NOTE_LENGTH = 300;

const stockNoteSchema = createTextSchema(MAX_STOCK_NOTE_LENGTH);

export const spiceStockSchema = z.object({
  id: z.string(),
  name: nameSchema,
  inStock: z.boolean(),
  openedOn: z.iso.date("Choose a date").nullable(),
  note: stockNoteSchema.nullable(),
});

/**
 * Only the form rejects a future `openedOn`: a stored date can be tomorrow's after the phone
 * moves to an earlier time zone.
 */
export const stockFormSchema = spiceStockSchema.omit({ id: true }).extend({
  openedOn: spiceStockSchema.shape.openedOn.refine(
    (openedOn) => openedOn === null || openedOn <= toCalendarDate(Date.now()),
    "Choose today or an earlier date",
  ),
  note: stockNoteSchema.transform((note) => note || null),
});

export type SpiceStock = z.infer<typeof spiceStockSchema>;
export type StockFormValues = z.input<typeof stockFormSchema>;
