import type { cookLogs } from "@dabba/app/db/schema/notebook";
import type { LogAdjustment } from "@dabba/domain/model/cook-log";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { getNameKey } from "@dabba/domain/name-key";

type CookLogRow = typeof cookLogs.$inferInsert;
type DerivedColumn = "sequence" | "servings" | "saltGrams" | "noteSearchKey" | "spiceSearchKey";

/** Completes `log` with the columns derived from it. Every insert into `cookLogs` uses this. */
export function buildCookLogRow(
  log: Omit<CookLogRow, DerivedColumn>,
  adjustments: LogAdjustment[] = [],
): CookLogRow {
  return {
    ...log,
    servings: log.snapshot.servings,
    saltGrams: log.snapshot.saltGrams,
    noteSearchKey: getNameKey(log.note),
    spiceSearchKey: getSpiceSearchKey(log.snapshot, adjustments),
  };
}

/** The names of the planned spices and of those in `adjustments`, as one search key. */
export function getSpiceSearchKey(snapshot: ScaledRecipe, adjustments: LogAdjustment[]): string {
  const adjustedLines = adjustments.flatMap((adjustment) =>
    adjustment.target === "spice" && adjustment.line ? [adjustment.line] : [],
  );
  return getNameKey([...snapshot.spices, ...adjustedLines].map((line) => line.name).join(" "));
}
