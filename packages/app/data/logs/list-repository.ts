import { selectLastCookedAt } from "@dabba/app/data/blends/list-repository";
import { PAGE_SIZE, type Page, splitPage } from "@dabba/app/data/pagination";
import { buildSearchCondition, containsTerm } from "@dabba/app/data/search";
import type { Executor } from "@dabba/app/db/database";
import { blends, cookLogs } from "@dabba/app/db/schema/notebook";
import { listLogChanges } from "@dabba/domain/diff/diff-cook-logs";
import type { LogChange } from "@dabba/domain/diff/log-change";
import type { ComparisonResult } from "@dabba/domain/model/cook-log";
import { and, desc, eq, inArray, isNotNull, or } from "drizzle-orm";
import { type CookLog, readLogs } from "./detail-repository";
import { isEarlier, NEWEST_FIRST, selectComparison } from "./log-order";

export interface LogFilter {
  blendId?: string | null;
  /** Every word must occur in the blend's name, the note or a spice's name. */
  search?: string;
}

export interface LogCursor {
  cookedAt: number;
  sequence: number;
}

export interface LogListItem extends CookLog {
  comparisonResult: ComparisonResult | null;
  /** The changes from the previous log, or null for the first log of a blend. */
  changes: LogChange[] | null;
}

interface CookingLog {
  id: string;
  blendId: string;
  blendName: string;
  cookedAt: number;
}

/** Reads one page, newest first, in two statements: the keys, then those logs and their previous. */
export async function listLogs(
  executor: Executor,
  { blendId, search = "" }: LogFilter = {},
  cursor: LogCursor | null = null,
): Promise<Page<LogListItem, LogCursor>> {
  const { id, cookedAt, sequence } = cookLogs;
  const { items: keys, nextCursor } = splitPage(
    await executor
      .select({ id, cookedAt, sequence, ...selectComparison(executor) })
      .from(cookLogs)
      .where(
        and(
          blendId ? eq(cookLogs.blendId, blendId) : undefined,
          cursor ? isEarlier(cookLogs, cursor) : undefined,
          buildSearchCondition(search, (term) => matchTerm(executor, term)),
        ),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(PAGE_SIZE + 1),
  );
  const logIds = keys.flatMap((key) => [key.id, key.previousLogId]);
  const logs = await readLogs(executor, logIds);

  const items = keys.flatMap(({ id, previousLogId, comparisonResult }) => {
    const log = logs.get(id);
    if (!log) return [];
    const previousLog = logs.get(previousLogId);
    const changes = previousLog ? listLogChanges(previousLog, log) : null;
    return [{ ...log, comparisonResult, changes }];
  });
  return { items, nextCursor };
}

/** The blends that have logs, most recently cooked first. */
export async function listCookedBlends(executor: Executor) {
  const lastCookedAt = selectLastCookedAt(executor);
  return executor
    .select({ id: blends.id, name: blends.name })
    .from(blends)
    .where(isNotNull(lastCookedAt))
    .orderBy(desc(lastCookedAt), blends.nameKey);
}

/** The latest logs still in the cooking state, of one blend or of all, newest first. */
export async function listCookingLogs(executor: Executor, blendId?: string): Promise<CookingLog[]> {
  return executor
    .select({
      id: cookLogs.id,
      blendId: cookLogs.blendId,
      blendName: blends.name,
      cookedAt: cookLogs.cookedAt,
    })
    .from(cookLogs)
    .innerJoin(blends, eq(blends.id, cookLogs.blendId))
    .where(and(eq(cookLogs.status, "cooking"), blendId ? eq(blends.id, blendId) : undefined))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE);
}

function matchTerm(executor: Executor, term: string) {
  const matchingBlendIds = executor
    .select({ id: blends.id })
    .from(blends)
    .where(containsTerm(blends.nameKey, term));
  return or(
    inArray(cookLogs.blendId, matchingBlendIds),
    containsTerm(cookLogs.noteSearchKey, term),
    containsTerm(cookLogs.spiceSearchKey, term),
  );
}
