import { insertRecords } from "@dabba/app/data/backup/insert-records";
import { readMergePlan, readReferencedPhotoPaths } from "@dabba/app/data/backup/read-records";
import { buildPhotoPath } from "@dabba/app/services/photo-path";
import { createProgressCounter } from "@dabba/domain/backup/batches";
import { type BackupLog, getPhotoPaths } from "@dabba/domain/backup/document";
import { countRecords, type RecordCounts } from "@dabba/domain/backup/record-counts";
import type { BackupContext } from "./context";
import type { OpenedBackup } from "./open-backup";

/**
 * Adds the records of `backup` that the notebook lacks, and resolves with their counts. Photos are
 * copied before the single commit, so no stored log ever refers to a file that is yet to arrive.
 */
export async function restoreBackup(
  context: BackupContext,
  backup: OpenedBackup,
): Promise<RecordCounts> {
  const { database, startStage } = context;
  // A process that is killed between the copy and the commit leaves such files.
  await deleteOrphanedPhotos(context);
  const { newRecords, bestLogIds } = await readMergePlan(database, backup.document);

  try {
    const logs = await copyPhotos(context, backup, newRecords.logs);
    const plan = { newRecords: { ...newRecords, logs }, bestLogIds };
    await insertRecords(database, plan, startStage("write-records"));
    return countRecords(newRecords);
  } catch (error) {
    // A cleanup error must not replace the cause. The next restore repeats the cleanup.
    await deleteOrphanedPhotos(context).catch(() => undefined);
    throw error;
  }
}

/** Returns `logs` with the stored paths: a photo whose path another log uses gets a new one. */
async function copyPhotos(context: BackupContext, backup: OpenedBackup, logs: BackupLog[]) {
  const { database, photoStorage, startStage } = context;
  const takenPaths = await readReferencedPhotoPaths(database);
  const addProgress = createProgressCounter(getPhotoPaths(logs).length, startStage("copy-photos"));
  const copiedLogs: BackupLog[] = [];

  for (const log of logs) {
    const photos: BackupLog["photos"] = [];
    for (const photo of log.photos) {
      const path = takenPaths.has(photo.path) ? buildPhotoPath(database.createId()) : photo.path;
      takenPaths.add(path);
      await photoStorage.writePhoto(path, await backup.readPhoto(photo.path));
      photos.push({ ...photo, path });
      await addProgress();
    }
    copiedLogs.push({ ...log, photos });
  }
  return copiedLogs;
}

async function deleteOrphanedPhotos({ database, photoStorage }: BackupContext) {
  const paths = await photoStorage.listPhotoPaths();
  const referencedPaths = await readReferencedPhotoPaths(database);
  await photoStorage.deletePhotos(paths.filter((path) => !referencedPaths.has(path)));
}
