import type { DeviceServices } from "@dabba/app/services/services";
import { createFakeBackupFiles } from "./backup-files";
import { FakeDatePicker } from "./date-picker";
import { createFakeNotifications } from "./notifications";
import { createFakePermissions } from "./permissions";
import { createFakePhotoLibrary } from "./photo-library";
import { createFakePhotoPicker } from "./photo-picker";
import { createFakePhotoStorage } from "./photo-storage";
import { createFakeShareSheet } from "./share-sheet";
import { createFakeSystemSettings } from "./system-settings";

/** In-memory device services. Each exposes its inputs and its effects as mutable properties. */
export function createFakeDeviceServices() {
  const permissions = createFakePermissions();
  const services = {
    photoPicker: createFakePhotoPicker(permissions),
    photoStorage: createFakePhotoStorage(),
    photoLibrary: createFakePhotoLibrary(permissions),
    shareSheet: createFakeShareSheet(),
    systemSettings: createFakeSystemSettings(),
    notifications: createFakeNotifications(permissions),
    backupFiles: createFakeBackupFiles(),
    DatePicker: FakeDatePicker,
  } satisfies DeviceServices;
  return { ...services, permissions };
}
