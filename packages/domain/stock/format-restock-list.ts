import { match } from "ts-pattern";
import { formatCount } from "../format-count";
import type { SpiceStock } from "../model/stock";
import { sortStockByStatus } from "./stock-status";

/** Formats the out-of-stock and aged spices as plain text for the share sheet. */
export function formatRestockList(
  stock: readonly SpiceStock[],
  agedDays: number,
  now: number,
): string {
  const lines = sortStockByStatus(stock, agedDays, now).flatMap((item) =>
    match(item)
      .with({ status: "out-of-stock" }, ({ name }) => [`- ${name}`])
      .with({ status: "aged" }, ({ name, ageDays }) => [
        `- ${name} (opened ${formatCount(ageDays, "day")} ago)`,
      ])
      .with({ status: "ready" }, () => [])
      .exhaustive(),
  );
  return ["Spices to buy", ...lines].join("\n");
}
