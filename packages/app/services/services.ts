import type { ApiClient } from "@dabba/app/api/client";
import type { SqliteConnection } from "@dabba/app/db/sqlite-connection";
import type { ComponentType } from "react";
import type { BackupFiles } from "./backup-files";
import type { Connectivity } from "./connectivity";
import type { CrashReporter } from "./crash-reporter";
import type { DatePickerProps } from "./date-picker";
import type { Notifications } from "./notifications";
import type { PhotoLibrary } from "./photo-library";
import type { PhotoPicker } from "./photo-picker";
import type { PhotoStorage } from "./photo-storage";
import type { ShareSheet } from "./share-sheet";
import type { StoreClient } from "./store-client";
import type { SystemSettings } from "./system-settings";

/** Operating system features. A user's refusal or cancellation is a result; a failure rejects. */
export interface DeviceServices {
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  notifications: Notifications;
  backupFiles: BackupFiles;
  DatePicker: ComponentType<DatePickerProps>;
}

/** The dependencies that an entry point injects into the app. */
export interface Services extends DeviceServices {
  openSqlite(): Promise<SqliteConnection>;
  storeClient: StoreClient;
  crashReporter: CrashReporter;
  connectivity: Connectivity;
  api: ApiClient;
}
