import type { PhotoPicker, PhotoPickResult } from "@dabba/app/services/photo-picker";
import { File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";

/** Holds the `logId` of the latest request, which has to outlive the JS runtime. */
const getLogIdFile = () => new File(Paths.cache, "photo-picker-log-id");

function toPickResult(result: ImagePickerResult): PhotoPickResult {
  return result.canceled
    ? { status: "cancelled" }
    : { status: "picked", uris: result.assets.map((asset) => asset.uri) };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}

async function pickFromCamera(): Promise<PhotoPickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: "denied" };

  try {
    return toPickResult(await launchCameraAsync({ mediaTypes: "images" }));
  } catch (error) {
    // Before Android 10, launching the camera also prompts for the storage permission.
    if (isPermissionError(error)) return { status: "denied" };
    throw error;
  }
}

/** The system picker runs outside the app and needs no permission on either platform. */
async function pickFromLibrary(maxCount: number): Promise<PhotoPickResult> {
  return toPickResult(
    await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    }),
  );
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos({ logId, source, maxCount }) {
      // The native pickers read a `selectionLimit` of 0 as unlimited.
      if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
      if (Platform.OS === "android") await getLogIdFile().write(logId);
      return source === "camera" ? pickFromCamera() : pickFromLibrary(maxCount);
    },

    async takeInterruptedPick() {
      const result = await getPendingResultAsync();
      if (!result || "code" in result || result.canceled) return null;
      return { logId: await getLogIdFile().text(), uris: result.assets.map(({ uri }) => uri) };
    },
  };
}
