import type { Executor } from "@dabba/app/db/database";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import type { ComparisonResult } from "@dabba/domain/model/cook-log";
import { and, type Column, count, desc, eq, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";

type SortKey = Record<"cookedAt" | "sequence", Column | number>;

export const NEWEST_FIRST = [desc(cookLogs.cookedAt), desc(cookLogs.sequence)];

/** Logs are ordered by `cookedAt`, then by insertion. */
export function isEarlier(log: SortKey, other: SortKey): SQL {
  return sql`(${log.cookedAt}, ${log.sequence}) < (${other.cookedAt}, ${other.sequence})`;
}

const earlierLogs = alias(cookLogs, "earlier_logs");
const isEarlierInBlend = and(
  eq(earlierLogs.blendId, cookLogs.blendId),
  isEarlier(earlierLogs, cookLogs),
);

/**
 * Select fields for a query on `cookLogs`: the previous log of the same blend, and the stored
 * comparison if it refers to that log. A changed date or a deletion can make it refer to another.
 */
export function selectComparison(executor: Executor) {
  const previousLogQuery = executor
    .select({ id: earlierLogs.id })
    .from(earlierLogs)
    .where(isEarlierInBlend)
    .orderBy(desc(earlierLogs.cookedAt), desc(earlierLogs.sequence))
    .limit(1);
  return {
    previousLogId: sql<string | null>`${previousLogQuery}`,
    comparisonResult: sql<ComparisonResult | null>`case
      when ${cookLogs.comparedLogId} = ${previousLogQuery} then ${cookLogs.comparisonResult} end`,
  };
}

/** A select field for a query on `cookLogs`: the log's 1-based position within its blend. */
export function selectCookNumber(executor: Executor) {
  const query = executor.select({ count: count() }).from(earlierLogs).where(isEarlierInBlend);
  return sql<number>`${query} + 1`;
}
