import { type BackupRecords, getPhotoPaths } from "./document";

export type RecordCounts = Record<keyof BackupRecords | "photos", number>;

export function countRecords({ blends, versions, logs, stock }: BackupRecords): RecordCounts {
  return {
    blends: blends.length,
    versions: versions.length,
    logs: logs.length,
    photos: getPhotoPaths(logs).length,
    stock: stock.length,
  };
}

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
