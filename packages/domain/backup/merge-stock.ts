import type { SpiceLine } from "../model/recipe";
import type { SpiceStock } from "../model/stock";
import { getNameKey } from "../name-key";
import type { BackupRecords } from "./document";

/**
 * Removes the stock items that are already stored, and points spice lines at the stored items.
 * An item matches by name, or by id if it was renamed after the backup.
 */
export function mergeStock(records: BackupRecords, storedStock: SpiceStock[]): BackupRecords {
  const storedIds = new Set(storedStock.map(({ id }) => id));
  const idByNameKey = new Map(storedStock.map(({ id, name }) => [getNameKey(name), id]));
  const replacementIds = new Map<string | null, string>();
  const stock: SpiceStock[] = [];

  for (const item of records.stock.filter(({ id }) => !storedIds.has(id))) {
    const nameKey = getNameKey(item.name);
    const matchingId = idByNameKey.get(nameKey);
    if (matchingId === undefined) {
      stock.push(item);
      idByNameKey.set(nameKey, item.id);
    } else {
      replacementIds.set(item.id, matchingId);
    }
  }

  const remapLine = <Line extends SpiceLine>(line: Line): Line => {
    const stockId = replacementIds.get(line.stockId);
    return stockId === undefined ? line : { ...line, stockId };
  };
  return {
    stock,
    blends: records.blends,
    versions: records.versions.map((version) => ({
      ...version,
      recipe: { ...version.recipe, spices: version.recipe.spices.map(remapLine) },
    })),
    logs: records.logs.map((log) => ({
      ...log,
      snapshot: { ...log.snapshot, spices: log.snapshot.spices.map(remapLine) },
      adjustments: log.adjustments.map((adjustment) =>
        adjustment.target === "spice" && adjustment.line
          ? { ...adjustment, line: remapLine(adjustment.line) }
          : adjustment,
      ),
    })),
  };
}
