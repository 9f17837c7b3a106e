import { match } from "ts-pattern";
import { groupBy } from "../group-by";
import type { SpiceLine } from "../model/recipe";
import type { SpiceStock } from "../model/stock";
import { getNameKey } from "../name-key";
import { findStockForLine } from "./find-stock-for-line";
import { getStockCondition } from "./stock-status";

export type StockWarning = { key: string; name: string } & (
  | { kind: "out-of-stock" }
  | { kind: "aged"; ageDays: number }
  | { kind: "unregistered" }
);

const WARNING_ORDER: StockWarning["kind"][] = ["out-of-stock", "aged", "unregistered"];

/** Lines are one spice if they share a name or a stock record. */
function listDistinctSpices(spices: readonly SpiceLine[], stock: readonly SpiceStock[]) {
  const linesByKey = groupBy(spices, (line) => getNameKey(line.name));
  const namedSpices = Array.from(linesByKey, ([key, lines]) => ({
    key,
    name: lines[0].name,
    item: lines.map((line) => findStockForLine(line, stock)).find(Boolean),
  }));
  const spicesByItem = groupBy(namedSpices, (spice) => spice.item ?? spice.key);
  return Array.from(spicesByItem.values(), ([firstSpice]) => firstSpice);
}

/** Counts spices as `findStockWarnings` does, so the remainder is the count of ready ones. */
export function countDistinctSpices(
  spices: readonly SpiceLine[],
  stock: readonly SpiceStock[],
): number {
  return listDistinctSpices(spices, stock).length;
}

/** Lists at most one warning for each spice: out of stock, then aged, then unregistered. */
export function findStockWarnings(
  spices: readonly SpiceLine[],
  stock: readonly SpiceStock[],
  agedDays: number,
  now: number,
): StockWarning[] {
  return listDistinctSpices(spices, stock)
    .flatMap(({ key, name, item }) =>
      match(item && getStockCondition(item, agedDays, now))
        .returnType<StockWarning[]>()
        .with(undefined, () => [{ kind: "unregistered", key, name }])
        .with({ status: "out-of-stock" }, () => [{ kind: "out-of-stock", key, name }])
        .with({ status: "aged" }, ({ ageDays }) => [{ kind: "aged", key, name, ageDays }])
        .with({ status: "ready" }, () => [])
        .exhaustive(),
    )
    .sort((left, right) => WARNING_ORDER.indexOf(left.kind) - WARNING_ORDER.indexOf(right.kind));
}
