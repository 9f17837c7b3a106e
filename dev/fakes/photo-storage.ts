import { assertPhotoPath, buildPhotoPath } from "@dabba/app/services/photo-path";
import type { PhotoStorage } from "@dabba/app/services/photo-storage";

/** The start-of-image and end-of-image markers. */
const EMPTY_JPEG = [0xff, 0xd8, 0xff, 0xd9];

interface FakePhotoStorage extends PhotoStorage {
  /** File contents by relative path. */
  files: Map<string, Uint8Array>;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const files = new Map<string, Uint8Array>();
  let importCount = 0;

  return {
    files,

    async importPhoto() {
      importCount += 1;
      const relativePath = buildPhotoPath(`imported-${importCount}`);
      files.set(relativePath, Uint8Array.from(EMPTY_JPEG));
      return relativePath;
    },

    getUri: (relativePath) => `file:///documents/${relativePath}`,

    async deletePhotos(relativePaths) {
      for (const relativePath of relativePaths) files.delete(relativePath);
    },

    readPhoto: async (relativePath) => files.get(relativePath) ?? null,

    async writePhoto(relativePath, bytes) {
      assertPhotoPath(relativePath);
      files.set(relativePath, bytes.slice());
    },

    listPhotoPaths: async () => [...files.keys()],
  };
}
