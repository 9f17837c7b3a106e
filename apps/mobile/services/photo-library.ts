import type { PhotoLibrary } from "@dabba/app/services/photo-library";
import { Asset, MediaLibrary } from "expo-media-library";

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(uri) {
      const isWriteOnly = true;
      const { granted } = await MediaLibrary.requestPermissions(isWriteOnly);
      if (!granted) return "denied";

      // Reading any property of the new asset would require read access.
      await Asset.create(uri);
      return "saved";
    },
  };
}
