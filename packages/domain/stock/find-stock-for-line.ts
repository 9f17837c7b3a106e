import type { SpiceLine } from "../model/recipe";
import type { SpiceStock } from "../model/stock";
import { getNameKey } from "../name-key";

/** Matches by `stockId`, or by name if the line has none or that record is deleted. */
export function findStockForLine(
  line: Pick<SpiceLine, "name" | "stockId">,
  stock: readonly SpiceStock[],
): SpiceStock | undefined {
  const nameKey = getNameKey(line.name);
  return (
    stock.find((item) => item.id === line.stockId) ??
    stock.find((item) => getNameKey(item.name) === nameKey)
  );
}
