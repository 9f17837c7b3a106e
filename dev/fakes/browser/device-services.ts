import type { DeviceServices } from "@dabba/app/services/services";
import { createFakeDeviceServices } from "../device-services";
import type { FakePermissions } from "../permissions";
import { createBrowserBackupFiles } from "./backup-files";
import { BrowserDatePicker } from "./date-picker";
import { chooseFiles, downloadFile } from "./file-transfer";
import { createBrowserPhotoStorage } from "./photo-storage";

const DOWNLOAD_FILE_NAMES = {
  "image/png": "dabba-card.png",
  "application/zip": "dabba-backup.zip",
  "text/plain": "dabba-text.txt",
};

interface BrowserDeviceServices extends DeviceServices {
  permissions: FakePermissions;
}

/** The in-memory fakes, with the file chooser as their input and downloads as their output. */
export async function createBrowserDeviceServices(): Promise<BrowserDeviceServices> {
  const fakes = createFakeDeviceServices();

  return {
    ...fakes,
    photoStorage: await createBrowserPhotoStorage(),
    backupFiles: createBrowserBackupFiles(),
    DatePicker: BrowserDatePicker,

    photoPicker: {
      ...fakes.photoPicker,
      async pickPhotos(request) {
        const { source, maxCount } = request;
        const result = await fakes.photoPicker.pickPhotos(request);
        if (result.status === "denied") return result;

        const files = await chooseFiles({ accept: "image/*", multiple: source === "library" });
        const uris = files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
        return uris.length > 0 ? { status: "picked", uris } : { status: "cancelled" };
      },
    },

    photoLibrary: {
      async saveImage(uri) {
        const result = await fakes.photoLibrary.saveImage(uri);
        if (result === "saved") downloadFile(uri, DOWNLOAD_FILE_NAMES["image/png"]);
        return result;
      },
    },

    shareSheet: {
      shareFile: async ({ uri, mimeType }) => downloadFile(uri, DOWNLOAD_FILE_NAMES[mimeType]),
      shareText: async (text) =>
        downloadFile(URL.createObjectURL(new Blob([text])), DOWNLOAD_FILE_NAMES["text/plain"]),
    },
  };
}
