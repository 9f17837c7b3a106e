import { PAGE_SIZE, type Page, splitPage } from "@dabba/app/data/pagination";
import { buildSearchCondition, containsTerm } from "@dabba/app/data/search";
import type { Executor } from "@dabba/app/db/database";
import { blends, blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import type { SpiceLine } from "@dabba/domain/model/recipe";
import { and, count, desc, eq, inArray, max, sql } from "drizzle-orm";
import { LINE_QUERY } from "./version-repository";

export interface BlendListItem {
  id: string;
  name: string;
  archived: boolean;
  latestVersionNumber: number;
  /** The spices of the latest version. */
  spices: SpiceLine[];
  logCount: number;
  lastCookedAt: number | null;
}

export interface BlendCursor {
  id: string;
  archived: boolean;
  lastUsedAt: number;
}

interface BlendTotals {
  /** Includes archived blends. */
  blendCount: number;
  archivedCount: number;
  logCount: number;
}

/** The latest `cookedAt` of the enclosing query's blend, which takes one index lookup. */
export function selectLastCookedAt(executor: Executor) {
  const query = executor
    .select({ cookedAt: max(cookLogs.cookedAt) })
    .from(cookLogs)
    .where(eq(cookLogs.blendId, blends.id));
  return sql<number | null>`${query}`;
}

/** Lists blends by their last cook (or creation, if they have none), with archived ones last. */
export async function listBlends(
  executor: Executor,
  search = "",
  cursor: BlendCursor | null = null,
): Promise<Page<BlendListItem, BlendCursor>> {
  const lastUsedAt = sql<number>`coalesce(${selectLastCookedAt(executor)}, ${blends.createdAt})`;
  const isAfterCursor = cursor
    ? sql`(not ${blends.archived}, ${lastUsedAt}, ${blends.id})
        < (${Number(!cursor.archived)}, ${cursor.lastUsedAt}, ${cursor.id})`
    : undefined;
  const matchesSearch = buildSearchCondition(search, (term) => containsTerm(blends.nameKey, term));
  const order = [blends.archived, desc(lastUsedAt), desc(blends.id)];

  // Only the keys are sorted over all blends; the cards are then read for one page.
  const { items: keys, nextCursor } = splitPage(
    await executor
      .select({ id: blends.id, archived: blends.archived, lastUsedAt })
      .from(blends)
      .where(and(matchesSearch, isAfterCursor))
      .orderBy(...order)
      .limit(PAGE_SIZE + 1),
  );
  const logCountQuery = executor
    .select({ count: count() })
    .from(cookLogs)
    .where(eq(cookLogs.blendId, blends.id));
  const blendIds = keys.map((key) => key.id);
  const rows = await executor.query.blends.findMany({
    columns: { id: true, name: true, archived: true },
    where: inArray(blends.id, blendIds),
    orderBy: order,
    extras: {
      logCount: sql<number>`${logCountQuery}`.as("log_count"),
      lastCookedAt: selectLastCookedAt(executor).as("last_cooked_at"),
    },
    with: {
      versions: {
        columns: { number: true },
        orderBy: desc(blendVersions.number),
        limit: 1,
        with: { spices: LINE_QUERY },
      },
    },
  });
  const items = rows.flatMap(({ versions, ...blend }) =>
    versions.map(({ number, spices }) => ({ ...blend, latestVersionNumber: number, spices })),
  );
  return { items, nextCursor };
}

export async function getBlendTotals(executor: Executor): Promise<BlendTotals> {
  const [totals] = await executor
    .select({
      blendCount: count(),
      archivedCount: sql<number>`count(*) filter (where ${blends.archived})`,
      logCount: executor.$count(cookLogs),
    })
    .from(blends);
  return totals ?? { blendCount: 0, archivedCount: 0, logCount: 0 };
}
