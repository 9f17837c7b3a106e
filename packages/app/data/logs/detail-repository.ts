import type { Executor } from "@dabba/app/db/database";
import { logAdjustments, logPhotos } from "@dabba/app/db/schema/log-records";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import type {
  ComparisonResult,
  CookLogContent,
  CookStatus,
  RatingAxis,
  Ratings,
  RatingValue,
} from "@dabba/domain/model/cook-log";
import { and, eq, inArray, ne } from "drizzle-orm";
import { NEWEST_FIRST, selectComparison, selectCookNumber } from "./log-order";

export interface LogPhoto {
  id: string;
  /** Relative to the document directory. */
  path: string;
}

export interface CookLog extends CookLogContent {
  id: string;
  blendId: string;
  blendName: string;
  versionId: string;
  versionNumber: number;
  cookedAt: number;
  status: CookStatus;
  note: string;
  photos: LogPhoto[];
  isBest: boolean;
}

export interface LogDetail extends CookLog {
  /** The 1-based position among the logs of the blend. */
  cookNumber: number;
  previousLog: CookLog | null;
  comparisonResult: ComparisonResult | null;
}

export function toRatings(rows: { axis: RatingAxis; value: RatingValue }[]): Ratings {
  return Object.fromEntries(rows.map(({ axis, value }) => [axis, value]));
}

/** Reads whole logs in one statement, keyed by id. Null and unknown ids have no entry. */
export async function readLogs(
  executor: Executor,
  logIds: (string | null)[],
): Promise<Map<string | null, CookLog>> {
  const ids = logIds.filter((id) => id !== null);
  const rows = await executor.query.cookLogs.findMany({
    where: inArray(cookLogs.id, ids),
    columns: {
      id: true,
      blendId: true,
      versionId: true,
      cookedAt: true,
      status: true,
      note: true,
      snapshot: true,
    },
    with: {
      blend: { columns: { name: true, bestLogId: true } },
      version: { columns: { number: true } },
      ratings: { columns: { axis: true, value: true } },
      photos: { columns: { id: true, path: true }, orderBy: logPhotos.sequence },
      adjustments: { columns: { adjustment: true }, orderBy: logAdjustments.sort },
    },
  });
  const logs = rows.map(({ blend, version, ratings, adjustments, ...log }) => ({
    ...log,
    blendName: blend.name,
    versionNumber: version.number,
    isBest: blend.bestLogId === log.id,
    ratings: toRatings(ratings),
    adjustments: adjustments.map((row) => row.adjustment),
  }));
  return new Map(logs.map((log) => [log.id, log]));
}

/** Reads a log without its position in the blend or its previous log. */
export async function findLogContent(executor: Executor, logId: string): Promise<CookLog | null> {
  return (await readLogs(executor, [logId])).get(logId) ?? null;
}

/** Starts a query for the ids, order and comparisons of logs, which `readLogDetails` completes. */
export function selectLogKeys(executor: Executor) {
  const { id, cookedAt, sequence } = cookLogs;
  const cookNumber = selectCookNumber(executor);
  return executor
    .select({ id, cookedAt, sequence, cookNumber, ...selectComparison(executor) })
    .from(cookLogs);
}

/** Reads the logs of `keyRows`, and the previous log of each, in one statement. */
export async function readLogDetails(
  executor: Executor,
  keyRows: Awaited<ReturnType<typeof selectLogKeys>>,
): Promise<LogDetail[]> {
  const logIds = keyRows.flatMap(({ id, previousLogId }) => [id, previousLogId]);
  const logs = await readLogs(executor, logIds);
  return keyRows.flatMap(({ id, previousLogId, cookNumber, comparisonResult }) => {
    const log = logs.get(id);
    const previousLog = logs.get(previousLogId) ?? null;
    return log ? { ...log, cookNumber, previousLog, comparisonResult } : [];
  });
}

export async function findLog(executor: Executor, logId: string): Promise<LogDetail | null> {
  const keyRows = await selectLogKeys(executor).where(eq(cookLogs.id, logId));
  const [log] = await readLogDetails(executor, keyRows);
  return log ?? null;
}

/** Returns the note of the blend's latest log that has one. */
export async function findLastNote(executor: Executor, blendId: string) {
  const [row] = await executor
    .select({ logId: cookLogs.id, cookedAt: cookLogs.cookedAt, note: cookLogs.note })
    .from(cookLogs)
    .where(and(eq(cookLogs.blendId, blendId), ne(cookLogs.noteSearchKey, "")))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return row ?? null;
}
