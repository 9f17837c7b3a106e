import type { Database, Executor } from "@dabba/app/db/database";
import { insertRows } from "@dabba/app/db/insert-rows";
import { blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import { ingredientLines, spiceLines, steps } from "@dabba/app/db/schema/recipe-lines";
import type { Recipe } from "@dabba/domain/model/recipe";
import { count, desc, eq, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

export interface VersionSummary {
  id: string;
  number: number;
  createdAt: number;
  /** The version is locked while this is above 0. */
  logCount: number;
}

export interface BlendVersion extends VersionSummary {
  blendId: string;
  blendName: string;
  parentLogId: string | null;
  recipe: Recipe;
}

/** Selects the lines of a version in a relational query, in display order. */
export const LINE_QUERY = {
  columns: { id: false, versionId: false, sort: false },
  orderBy: (line: { sort: SQLiteColumn }) => line.sort,
} as const;

/** The `extras` that add `logCount` to a relational query of versions. */
export function selectVersionLogCount(executor: Executor) {
  return (version: { id: SQLiteColumn }) => {
    const query = executor
      .select({ count: count() })
      .from(cookLogs)
      .where(eq(cookLogs.versionId, version.id));
    return { logCount: sql<number>`${query}`.as("log_count") };
  };
}

/** Reads the versions that match `where` with their recipes in one statement, newest first. */
export async function listVersions(executor: Executor, where?: SQL): Promise<BlendVersion[]> {
  const rows = await executor.query.blendVersions.findMany({
    where,
    orderBy: desc(blendVersions.number),
    extras: selectVersionLogCount(executor),
    with: {
      blend: { columns: { name: true } },
      spices: LINE_QUERY,
      ingredients: LINE_QUERY,
      steps: LINE_QUERY,
    },
  });
  return rows.map(
    ({ blend, baseServings, saltPercent, spices, ingredients, steps, ...version }) => ({
      ...version,
      blendName: blend.name,
      recipe: { baseServings, saltPercent, spices, ingredients, steps },
    }),
  );
}

export async function findVersion(
  executor: Executor,
  versionId: string,
): Promise<BlendVersion | null> {
  const [version] = await listVersions(executor, eq(blendVersions.id, versionId));
  return version ?? null;
}

/** Inserts versions with their lines. It checks no limit, and must run in a transaction. */
export async function insertVersions(
  transaction: Executor,
  versions: Omit<BlendVersion, "blendName" | "logCount">[],
): Promise<void> {
  const rows = versions.map(({ recipe: { baseServings, saltPercent }, ...version }) => ({
    ...version,
    baseServings,
    saltPercent,
  }));
  await insertRows(transaction, blendVersions, rows);
  await insertLines(transaction, versions);
}

/** Overwrites the content of an unlocked version. It must run in a transaction. */
export async function replaceRecipe(transaction: Executor, versionId: string, recipe: Recipe) {
  await transaction
    .update(blendVersions)
    .set({ baseServings: recipe.baseServings, saltPercent: recipe.saltPercent })
    .where(eq(blendVersions.id, versionId));
  for (const table of [spiceLines, ingredientLines, steps]) {
    await transaction.delete(table).where(eq(table.versionId, versionId));
  }
  await insertLines(transaction, [{ id: versionId, recipe }]);
}

/** Rejects for a blend's only version, and through the foreign key for a version with logs. */
export function deleteVersion(database: Database, versionId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const [deleted] = await transaction
      .delete(blendVersions)
      .where(eq(blendVersions.id, versionId))
      .returning({ blendId: blendVersions.blendId });
    if (!deleted) return;
    const isSameBlend = eq(blendVersions.blendId, deleted.blendId);
    if ((await transaction.$count(blendVersions, isSameBlend)) === 0) {
      throw new Error(`Version ${versionId} is the only version of blend ${deleted.blendId}`);
    }
  });
}

async function insertLines(transaction: Executor, versions: Pick<BlendVersion, "id" | "recipe">[]) {
  const buildLineRows = <Line>(getLines: (recipe: Recipe) => Line[]) =>
    versions.flatMap(({ id: versionId, recipe }) =>
      getLines(recipe).map((line, sort) => ({ ...line, versionId, sort })),
    );
  const spiceRows = buildLineRows((recipe) => recipe.spices);
  const ingredientRows = buildLineRows((recipe) => recipe.ingredients);
  const stepRows = buildLineRows((recipe) => recipe.steps);

  await insertRows(transaction, spiceLines, spiceRows);
  await insertRows(transaction, ingredientLines, ingredientRows);
  await insertRows(transaction, steps, stepRows);
}
