import { selectLastCookedAt } from "@dabba/app/data/blends/list-repository";
import { PAGE_SIZE, type Page, splitPage } from "@dabba/app/data/pagination";
import { buildSearchCondition, containsTerm } from "@dabba/app/data/search";
import type { Executor } from "@dabba/app/db/database";
import { blends, cookLogs } from "@dabba/app/db/schema/notebook";
import { and, desc, eq, inArray, isNotNull, or } from "drizzle-orm";
import { type LogDetail, readLogDetails, selectLogKeys } from "./detail-repository";
import { isEarlier, NEWEST_FIRST } from "./log-order";

export interface LogFilter {
  blendId?: string | null;
  /** Every word must occur in the blend's name, the note or a spice's name. */
  search?: string;
}

export interface LogCursor {
  cookedAt: number;
  sequence: number;
}

interface CookingLog {
  id: string;
  blendId: string;
  blendName: string;
  cookedAt: number;
}

/** Reads one page, newest first, in two statements. */
export async function listLogs(
  executor: Executor,
  { blendId, search = "" }: LogFilter = {},
  cursor: LogCursor | null = null,
): Promise<Page<LogDetail, LogCursor>> {
  const { items: keyRows, nextCursor } = splitPage(
    await selectLogKeys(executor)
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
  return { items: await readLogDetails(executor, keyRows), nextCursor };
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
