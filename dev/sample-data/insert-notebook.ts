import { buildCookLogRow } from "@dabba/app/data/logs/log-row";
import type { Database, Executor } from "@dabba/app/db/database";
import { logAdjustments, logPhotos, ratings } from "@dabba/app/db/schema/log-records";
import { blends, blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import { ingredientLines, spiceLines, steps } from "@dabba/app/db/schema/recipe-lines";
import { spiceStock } from "@dabba/app/db/schema/stock";
import { RATING_AXES } from "@dabba/domain/model/cook-log";
import type { Recipe } from "@dabba/domain/model/recipe";
import { getNameKey } from "@dabba/domain/name-key";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { sql } from "drizzle-orm";
import type { SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Notebook, NotebookBlend, PhotoName } from "./notebook";

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 500;

type LinkedBlend = ReturnType<typeof linkBlend>;

/** Stores a copy of a sample photo and resolves with its path. */
type StorePhoto = (name: PhotoName) => Promise<string>;

/** Inserts `notebook` in one transaction, ignoring the free limits. Photos need `storePhoto`. */
export async function insertNotebook(
  database: Database,
  notebook: Notebook,
  storePhoto?: StorePhoto,
) {
  const linkedBlends = notebook.blends.map(linkBlend);
  const versions = linkedBlends.flatMap((blend) => blend.versions);
  const logs = linkedBlends.flatMap((blend) => blend.logs);
  const photoRows = storePhoto ? await storePhotos(logs, storePhoto) : [];
  const stockRows = notebook.stock.map((item) => ({
    id: database.createId(),
    nameKey: getNameKey(item.name),
    ...item,
  }));

  await database.transaction(async (transaction) => {
    // Blends, versions and logs refer to each other, so no insertion order satisfies every key.
    await transaction.run(sql`pragma defer_foreign_keys = on`);
    await insertRows(transaction, blends, linkedBlends);
    await insertVersions(transaction, versions);
    await insertLogs(transaction, logs);
    await insertRows(transaction, logPhotos, photoRows);
    await insertRows(transaction, spiceStock, stockRows);
  });
}

/** Assigns ids, and makes each version an improvement on the last log before it. */
function linkBlend(blend: NotebookBlend) {
  const blendId = blend.id;
  const getVersionId = (index: number) => `${blendId}-v${index + 1}`;
  const getLogId = (index: number) => `${blendId}-log-${index + 1}`;

  const logs = blend.versions
    .flatMap(({ recipe, logs }, versionIndex) =>
      logs.map((log) => ({ ...log, recipe, versionIndex })),
    )
    .map((log, index) => ({
      ...log,
      id: getLogId(index),
      blendId,
      versionId: getVersionId(log.versionIndex),
      comparedLogId: log.comparisonResult && index > 0 ? getLogId(index - 1) : null,
    }));
  const versions = blend.versions.map(({ recipe }, index) => {
    const parentLog = logs.findLast((log) => log.versionIndex < index);
    return {
      ...recipe,
      id: getVersionId(index),
      blendId,
      number: index + 1,
      parentLogId: parentLog?.id,
      createdAt: parentLog?.cookedAt ?? blend.createdAt,
    };
  });
  const bestLogId = logs.find((log) => log.isBest)?.id;
  return { ...blend, nameKey: getNameKey(blend.name), bestLogId, versions, logs };
}

function storePhotos(logs: LinkedBlend["logs"], storePhoto: StorePhoto) {
  return Promise.all(
    logs.flatMap(({ id: logId, cookedAt, photoNames = [] }) =>
      photoNames.map(async (name, index) => ({
        id: `${logId}-photo-${index + 1}`,
        logId,
        path: await storePhoto(name),
        createdAt: cookedAt,
      })),
    ),
  );
}

async function insertVersions(transaction: Executor, versions: LinkedBlend["versions"]) {
  const buildLineRows = <Line>(getLines: (recipe: Recipe) => Line[]) =>
    versions.flatMap((version) =>
      getLines(version).map((line, sort) => ({ ...line, versionId: version.id, sort })),
    );

  await insertRows(transaction, blendVersions, versions);
  await insertRows(
    transaction,
    spiceLines,
    buildLineRows((recipe) => recipe.spices),
  );
  await insertRows(
    transaction,
    ingredientLines,
    buildLineRows((recipe) => recipe.ingredients),
  );
  await insertRows(
    transaction,
    steps,
    buildLineRows((recipe) => recipe.steps),
  );
}

async function insertLogs(transaction: Executor, logs: LinkedBlend["logs"]) {
  const logRows = logs.map(({ recipe, servings = recipe.baseServings, ...log }) =>
    buildCookLogRow(
      { status: "finished", note: "", ...log, snapshot: scaleRecipe(recipe, servings) },
      log.adjustments,
    ),
  );
  const ratingRows = logs.flatMap((log) =>
    RATING_AXES.flatMap((axis) => {
      const value = log.ratings?.[axis];
      return value ? [{ logId: log.id, axis, value }] : [];
    }),
  );
  const adjustmentRows = logs.flatMap(({ id: logId, adjustments = [] }) =>
    adjustments.map((adjustment, sort) => ({ logId, sort, adjustment })),
  );

  await insertRows(transaction, cookLogs, logRows);
  await insertRows(transaction, ratings, ratingRows);
  await insertRows(transaction, logAdjustments, adjustmentRows);
}

async function insertRows<Table extends SQLiteTable>(
  transaction: Executor,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
) {
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    await transaction.insert(table).values(rows.slice(offset, offset + BATCH_ROW_COUNT));
  }
}
