import type { Database } from "@dabba/app/db/database";
import type { BackupFiles } from "@dabba/app/services/backup-files";
import type { PhotoStorage } from "@dabba/app/services/photo-storage";
import type { ProgressCallback } from "@dabba/domain/backup/batches";

export type BackupStage =
  "read-records" | "check-records" | "check-photos" | "copy-photos" | "write-records";

/** The dependencies of one backup or restore. */
export interface BackupContext {
  database: Database;
  backupFiles: BackupFiles;
  photoStorage: Omit<PhotoStorage, "importPhoto" | "getUri">;
  /** Called as `stage` begins. Returns the callback for that stage's progress. */
  startStage(stage: BackupStage): ProgressCallback;
}
