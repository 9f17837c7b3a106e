import { type SpiceStock, stockFormSchema } from "../model/stock";
import { getNameKey } from "../name-key";

/** `stockFormSchema` with a name that no item of `stock` has, other than the item `editedId`. */
export function createStockFormSchema(stock: readonly SpiceStock[], editedId?: string) {
  const isUniqueName = (name: string) =>
    stock.every((item) => item.id === editedId || getNameKey(item.name) !== getNameKey(name));
  return stockFormSchema.extend({
    name: stockFormSchema.shape.name.refine(isUniqueName, "This spice is already in your stock"),
  });
}
