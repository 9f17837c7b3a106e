import { setBestLog } from "@dabba/app/data/blends/repository";
import { insertVersions } from "@dabba/app/data/blends/version-repository";
import { buildCookLogRow } from "@dabba/app/data/logs/log-row";
import type { Database, Executor } from "@dabba/app/db/database";
import { insertRows } from "@dabba/app/db/insert-rows";
import { logAdjustments, logPhotos, ratings } from "@dabba/app/db/schema/log-records";
import { blends, cookLogs } from "@dabba/app/db/schema/notebook";
import { spiceStock } from "@dabba/app/db/schema/stock";
import {
  createProgressCounter,
  type ProgressCallback,
  splitIntoBatches,
} from "@dabba/domain/backup/batches";
import type { BackupLog } from "@dabba/domain/backup/document";
import type { MergePlan } from "@dabba/domain/backup/plan-merge";
import { RATING_AXES } from "@dabba/domain/model/cook-log";
import { getNameKey } from "@dabba/domain/name-key";
import { sql } from "drizzle-orm";

/** Applies a merge plan in one transaction. It checks no free limit. */
export function insertRecords(
  database: Database,
  { newRecords, bestLogIds }: MergePlan,
  onProgress?: ProgressCallback,
): Promise<void> {
  const { versions, logs } = newRecords;
  const addProgress = createProgressCounter(versions.length + logs.length, onProgress);

  return database.transaction(async (transaction) => {
    // Blends, versions and logs refer to each other, so no insertion order satisfies every key.
    await transaction.run(sql`pragma defer_foreign_keys = on`);
    await insertRows(transaction, spiceStock, newRecords.stock.map(addNameKey));
    await insertRows(transaction, blends, newRecords.blends.map(addNameKey));
    for (const batch of splitIntoBatches(versions)) {
      await insertVersions(transaction, batch);
      await addProgress(batch.length);
    }
    for (const batch of splitIntoBatches(logs)) {
      await insertLogs(transaction, batch);
      await addProgress(batch.length);
    }
    for (const logId of bestLogIds) await setBestLog(transaction, logId, true);
  });
}

function addNameKey<Item extends { name: string }>(item: Item) {
  return { ...item, nameKey: getNameKey(item.name) };
}

async function insertLogs(transaction: Executor, logs: BackupLog[]) {
  const logRows = logs.map((log) => buildCookLogRow(log, log.adjustments));
  const ratingRows = logs.flatMap((log) =>
    RATING_AXES.flatMap((axis) => {
      const value = log.ratings[axis];
      return value ? [{ logId: log.id, axis, value }] : [];
    }),
  );
  const adjustmentRows = logs.flatMap(({ id: logId, adjustments }) =>
    adjustments.map((adjustment, sort) => ({ logId, sort, adjustment })),
  );
  const photoRows = logs.flatMap(({ id: logId, photos }) =>
    photos.map((photo) => ({ ...photo, id: transaction.createId(), logId })),
  );

  await insertRows(transaction, cookLogs, logRows);
  await insertRows(transaction, ratings, ratingRows);
  await insertRows(transaction, logAdjustments, adjustmentRows);
  await insertRows(transaction, logPhotos, photoRows);
}
