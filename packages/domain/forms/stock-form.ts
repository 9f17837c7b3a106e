import type { z } from "zod";
import { toCalendarDate } from "../dates/calendar-date";
import type { SpiceStock } from "../model/stock";
import { getNameKey } from "../name-key";
import { spiceStockSchema } from "../schemas/stock";

/**
 * Requires a name that no item of `stock` has, other than the item `editedId`. Only the form rejects
 * a future `openedOn`: a stored date can be tomorrow's after a move to an earlier time zone.
 */
export function createStockFormSchema(stock: readonly SpiceStock[], editedId?: string) {
  const { shape } = spiceStockSchema;
  const isUniqueName = (name: string) =>
    stock.every((item) => item.id === editedId || getNameKey(item.name) !== getNameKey(name));

  return spiceStockSchema.omit({ id: true }).extend({
    name: shape.name.refine(isUniqueName, "This spice is already in your stock"),
    openedOn: shape.openedOn.refine(
      (openedOn) => openedOn === null || openedOn <= toCalendarDate(Date.now()),
      "Choose today or an earlier date",
    ),
    note: shape.note.unwrap().transform((note) => note || null),
  });
}

export type StockFormValues = z.input<ReturnType<typeof createStockFormSchema>>;
