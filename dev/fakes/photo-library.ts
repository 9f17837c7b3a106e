import type { PhotoLibrary } from "@dabba/app/services/photo-library";
import type { FakePermissions } from "./permissions";

interface FakePhotoLibrary extends PhotoLibrary {
  savedUris: string[];
}

export function createFakePhotoLibrary(permissions: FakePermissions): FakePhotoLibrary {
  const savedUris: string[] = [];
  return {
    savedUris,
    async saveImage(uri) {
      if (permissions.photoLibrary === "denied") return "denied";
      savedUris.push(uri);
      return "saved";
    },
  };
}
