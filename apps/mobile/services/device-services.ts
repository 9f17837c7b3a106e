import type { DeviceServices } from "@dabba/app/services/services";
import { createBackupFiles } from "./backup-files";
import { DatePicker } from "./date-picker";
import { createNotifications } from "./notifications";
import { createPhotoLibrary } from "./photo-library";
import { createPhotoPicker } from "./photo-picker";
import { createPhotoStorage } from "./photo-storage";
import { createShareSheet } from "./share-sheet";
import { createSystemSettings } from "./system-settings";

export function createDeviceServices(): DeviceServices {
  return {
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
    photoLibrary: createPhotoLibrary(),
    shareSheet: createShareSheet(),
    systemSettings: createSystemSettings(),
    notifications: createNotifications(),
    backupFiles: createBackupFiles(),
    DatePicker,
  };
}
