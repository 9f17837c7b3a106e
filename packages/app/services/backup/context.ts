import type { Database } from "@dabba/app/db/database";
import type { DeviceServices } from "@dabba/app/services/services";
import type { ProgressCallback } from "@dabba/domain/backup/batches";

export type BackupStage =
  "read-records" | "check-records" | "check-photos" | "copy-photos" | "write-records";

/** The dependencies of one backup or restore. */
export interface BackupContext extends Pick<DeviceServices, "backupFiles" | "photoStorage"> {
  database: Database;
  /** Called as `stage` begins. Returns the callback for that stage's progress. */
  startStage(stage: BackupStage): ProgressCallback;
}
