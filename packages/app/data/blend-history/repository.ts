import { type BlendDetail, findBlend } from "@dabba/app/data/blends/repository";
import { listVersions, type VersionSummary } from "@dabba/app/data/blends/version-repository";
import { readLogs } from "@dabba/app/data/logs/detail-repository";
import { PAGE_SIZE, type Page, splitPage } from "@dabba/app/data/pagination";
import type { Executor } from "@dabba/app/db/database";
import { logAdjustments, ratings } from "@dabba/app/db/schema/log-records";
import { blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import { diffCookLogs } from "@dabba/domain/diff/diff-cook-logs";
import { diffRecipes } from "@dabba/domain/diff/diff-recipes";
import type { LogChange, LogDiff } from "@dabba/domain/diff/log-change";
import type { Ratings } from "@dabba/domain/model/cook-log";
import { and, desc, eq, inArray, lt, sql } from "drizzle-orm";

export interface CookSummary {
  id: string;
  cookNumber: number;
  cookedAt: number;
  versionNumber: number;
  ratings: Ratings;
}

export interface BlendHistory {
  blend: BlendDetail;
  /** Oldest first. */
  cooks: CookSummary[];
  isBestLogAdjusted: boolean;
}

export interface VersionHistoryItem extends VersionSummary {
  /** The changes from the preceding version, or null for the oldest version. */
  diff: { previousNumber: number; changes: LogChange[] } | null;
}

export async function findBlendHistory(
  executor: Executor,
  blendId: string,
): Promise<BlendHistory | null> {
  const blend = await findBlend(executor, blendId);
  if (!blend) return null;

  const cooks = await listCookSummaries(executor, blendId);
  const isBestLogAdjusted =
    blend.bestLog !== null &&
    (await executor.$count(logAdjustments, eq(logAdjustments.logId, blend.bestLog.id))) > 0;
  return { blend, cooks, isBestLogAdjusted };
}

/** Every log of a blend, oldest first. It reads no snapshot, so 300 logs stay a small result. */
async function listCookSummaries(executor: Executor, blendId: string): Promise<CookSummary[]> {
  const ratingsQuery = executor
    .select({ json: sql`json_group_object(${ratings.axis}, ${ratings.value})` })
    .from(ratings)
    .where(eq(ratings.logId, cookLogs.id));
  const rows = await executor
    .select({
      id: cookLogs.id,
      cookedAt: cookLogs.cookedAt,
      versionNumber: blendVersions.number,
      ratings: sql`${ratingsQuery}`.mapWith((json: string): Ratings => JSON.parse(json)),
    })
    .from(cookLogs)
    .innerJoin(blendVersions, eq(blendVersions.id, cookLogs.versionId))
    .where(eq(cookLogs.blendId, blendId))
    .orderBy(cookLogs.cookedAt, cookLogs.sequence);
  return rows.map((row, index) => ({ ...row, cookNumber: index + 1 }));
}

/** Returns the changes from one log to another, or null if either no longer exists. */
export async function findLogDiff(
  executor: Executor,
  baseLogId: string,
  targetLogId: string,
): Promise<LogDiff | null> {
  const logs = await readLogs(executor, [baseLogId, targetLogId]);
  const baseLog = logs.get(baseLogId);
  const targetLog = logs.get(targetLogId);
  return baseLog && targetLog ? diffCookLogs(baseLog, targetLog) : null;
}

/** One page of a blend's versions, newest first. The cursor is a version number. */
export async function listVersionHistory(
  executor: Executor,
  blendId: string,
  cursor: number | null = null,
): Promise<Page<VersionHistoryItem, number>> {
  const isAfterCursor = cursor === null ? undefined : lt(blendVersions.number, cursor);
  const idQuery = executor
    .select({ id: blendVersions.id })
    .from(blendVersions)
    .where(and(eq(blendVersions.blendId, blendId), isAfterCursor))
    .orderBy(desc(blendVersions.number))
    .limit(PAGE_SIZE + 1);
  const versions = await listVersions(executor, inArray(blendVersions.id, idQuery));

  const page = splitPage(versions);
  const items = page.items.map(({ id, number, createdAt, logCount, recipe }, index) => {
    const previous = versions[index + 1];
    const diff = previous
      ? { previousNumber: previous.number, changes: diffRecipes(previous.recipe, recipe) }
      : null;
    return { id, number, createdAt, logCount, diff };
  });
  return { items, nextCursor: page.nextCursor?.number ?? null };
}
