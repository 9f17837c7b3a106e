import { insertRecords } from "@dabba/app/data/backup/insert-records";
import type { Database } from "@dabba/app/db/database";
import type { BackupBlend, BackupLog, BackupVersion } from "@dabba/domain/backup/document";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import type { Notebook, NotebookBlend, PhotoName } from "./notebook";

/** Stores a copy of a sample photo and resolves with its path. */
type StorePhoto = (name: PhotoName) => Promise<string>;

/** Inserts `notebook` in one transaction, ignoring the free limits. Photos need `storePhoto`. */
export async function insertNotebook(
  database: Database,
  notebook: Notebook,
  storePhoto?: StorePhoto,
) {
  const linkedBlends = await Promise.all(
    notebook.blends.map((blend) => linkBlend(blend, storePhoto)),
  );
  const newRecords = {
    blends: linkedBlends.map(({ blend }) => blend),
    versions: linkedBlends.flatMap(({ versions }) => versions),
    logs: linkedBlends.flatMap(({ logs }) => logs),
    stock: notebook.stock.map((item) => ({
      id: database.createId(),
      inStock: true,
      openedOn: null,
      note: null,
      ...item,
    })),
  };
  await insertRecords(database, { newRecords, bestLogIds: [] });
}

/** Assigns ids, and makes each version an improvement on the last log before it. */
async function linkBlend(source: NotebookBlend, storePhoto?: StorePhoto) {
  const { id: blendId, name, createdAt, archived = false } = source;
  const getVersionId = (index: number) => `${blendId}-v${index + 1}`;
  const getLogId = (index: number) => `${blendId}-log-${index + 1}`;
  const sourceLogs = source.versions
    .flatMap(({ recipe, logs }, versionIndex) =>
      logs.map((log) => ({ ...log, recipe, versionIndex })),
    )
    .map((log, index) => ({ ...log, id: getLogId(index) }));

  const logs = await Promise.all(
    sourceLogs.map(async ({ recipe, photoNames = [], ...log }, index): Promise<BackupLog> => {
      const photoPaths = storePhoto ? await Promise.all(photoNames.map(storePhoto)) : [];
      return {
        id: log.id,
        blendId,
        versionId: getVersionId(log.versionIndex),
        cookedAt: log.cookedAt,
        status: log.status ?? "finished",
        note: log.note ?? "",
        comparisonResult: log.comparisonResult ?? null,
        comparedLogId: log.comparisonResult && index > 0 ? getLogId(index - 1) : null,
        snapshot: scaleRecipe(recipe, log.servings ?? recipe.baseServings),
        ratings: log.ratings ?? {},
        adjustments: log.adjustments ?? [],
        photos: photoPaths.map((path) => ({ path, createdAt: log.cookedAt })),
      };
    }),
  );
  const versions = source.versions.map(({ recipe }, index): BackupVersion => {
    const parentLog = sourceLogs.findLast((log) => log.versionIndex < index);
    return {
      id: getVersionId(index),
      blendId,
      number: index + 1,
      parentLogId: parentLog?.id ?? null,
      createdAt: parentLog?.cookedAt ?? createdAt,
      recipe,
    };
  });
  const bestLogId = sourceLogs.find((log) => log.isBest)?.id ?? null;
  const blend: BackupBlend = { id: blendId, name, archived, bestLogId, createdAt };
  return { blend, versions, logs };
}
