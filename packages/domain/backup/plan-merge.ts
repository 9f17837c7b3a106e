import type { SpiceStock } from "../model/stock";
import type { BackupBlend, BackupRecords, BackupVersion } from "./document";
import { mergeStock } from "./merge-stock";
import { mergeVersions } from "./merge-versions";

/** The part of the phone's notebook that decides what a backup adds. */
interface StoredRecords {
  blends: BackupBlend[];
  versions: BackupVersion[];
  logIds: string[];
  stock: SpiceStock[];
}

export interface MergePlan {
  newRecords: BackupRecords;
  /** New logs to mark as best, each of a stored blend that has no best log. */
  bestLogIds: string[];
}

/** Selects the records of a validated `backup` that are not in `stored`, ready to insert. */
export function planMerge(
  backup: BackupRecords,
  stored: StoredRecords,
  createId: () => string,
): MergePlan {
  const storedBlends = new Map(stored.blends.map((blend) => [blend.id, blend]));
  const storedLogIds = new Set(stored.logIds);
  const blends = backup.blends.filter(({ id }) => !storedBlends.has(id));
  const logs = backup.logs.filter(({ id }) => !storedLogIds.has(id));
  const records = mergeVersions({ ...backup, blends, logs }, stored.versions, createId);

  const newLogIds = new Set(logs.map(({ id }) => id));
  const bestLogIds = backup.blends
    .filter(({ id }) => storedBlends.get(id)?.bestLogId === null)
    .flatMap(({ bestLogId }) => (bestLogId && newLogIds.has(bestLogId) ? [bestLogId] : []));

  return { newRecords: mergeStock(records, stored.stock), bestLogIds };
}
