import { listVersions } from "@dabba/app/data/blends/version-repository";
import { toRatings } from "@dabba/app/data/logs/detail-repository";
import { listStock } from "@dabba/app/data/stock/repository";
import type { Database, Executor } from "@dabba/app/db/database";
import { logAdjustments, logPhotos } from "@dabba/app/db/schema/log-records";
import { blends, blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import { spiceStock } from "@dabba/app/db/schema/stock";
import {
  createProgressCounter,
  type ProgressCallback,
  splitIntoBatches,
} from "@dabba/domain/backup/batches";
import type { BackupLog, BackupRecords, BackupVersion } from "@dabba/domain/backup/document";
import { type MergePlan, planMerge } from "@dabba/domain/backup/plan-merge";
import type { RecordCounts } from "@dabba/domain/backup/record-counts";
import { groupBy } from "@dabba/domain/group-by";
import { count, inArray } from "drizzle-orm";

export async function countStoredRecords(executor: Executor): Promise<RecordCounts> {
  const [counts] = await executor
    .select({
      blends: count(),
      versions: executor.$count(blendVersions),
      logs: executor.$count(cookLogs),
      photos: executor.$count(logPhotos),
      stock: executor.$count(spiceStock),
    })
    .from(blends);
  return counts ?? { blends: 0, versions: 0, logs: 0, photos: 0, stock: 0 };
}

/** Reads the whole notebook in one transaction, so that its references are consistent. */
export function readRecords(
  database: Database,
  onProgress?: ProgressCallback,
): Promise<BackupRecords> {
  return database.transaction(async (transaction) => {
    const { logIds, ...records } = await readRecordsWithLogIds(transaction);
    const addProgress = createProgressCounter(logIds.length, onProgress);
    const logs: BackupLog[] = [];
    for (const batch of splitIntoBatches(logIds)) {
      logs.push(...(await readLogBatch(transaction, batch)));
      await addProgress(batch.length);
    }
    return { ...records, logs };
  });
}

/** Compares `backup` with the stored notebook. It writes nothing. */
export async function readMergePlan(database: Database, backup: BackupRecords): Promise<MergePlan> {
  return planMerge(backup, await database.transaction(readRecordsWithLogIds), database.createId);
}

export async function readReferencedPhotoPaths(executor: Executor): Promise<Set<string>> {
  const rows = await executor.select({ path: logPhotos.path }).from(logPhotos);
  return new Set(rows.map(({ path }) => path));
}

async function readRecordsWithLogIds(executor: Executor) {
  const blendRows = await executor.query.blends.findMany({
    columns: { nameKey: false },
    orderBy: [blends.createdAt, blends.id],
  });
  const versionsByBlendId = groupBy(await listVersions(executor), ({ blendId }) => blendId);
  const versions = blendRows.flatMap(({ id }) => versionsByBlendId.get(id)?.reverse() ?? []);
  const logs = await executor.select({ id: cookLogs.id }).from(cookLogs).orderBy(cookLogs.sequence);
  return {
    blends: blendRows,
    versions: versions.map(({ blendName, logCount, ...version }): BackupVersion => version),
    logIds: logs.map(({ id }) => id),
    stock: await listStock(executor),
  };
}

async function readLogBatch(executor: Executor, logIds: string[]): Promise<BackupLog[]> {
  const rows = await executor.query.cookLogs.findMany({
    where: inArray(cookLogs.id, logIds),
    orderBy: cookLogs.sequence,
    columns: {
      sequence: false,
      servings: false,
      saltGrams: false,
      noteSearchKey: false,
      spiceSearchKey: false,
    },
    with: {
      ratings: { columns: { axis: true, value: true } },
      photos: { columns: { path: true, createdAt: true }, orderBy: logPhotos.sequence },
      adjustments: { columns: { adjustment: true }, orderBy: logAdjustments.sort },
    },
  });
  return rows.map((row) => ({
    ...row,
    ratings: toRatings(row.ratings),
    adjustments: row.adjustments.map(({ adjustment }) => adjustment),
  }));
}
