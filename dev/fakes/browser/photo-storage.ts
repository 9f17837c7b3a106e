import { assertPhotoPath, buildPhotoPath, PHOTO_DIRECTORY } from "@dabba/app/services/photo-path";
import type { PhotoStorage } from "@dabba/app/services/photo-storage";
import { normalizePhoto } from "@dabba/mobile/services/normalize-photo";

/** An image that fails to load, without a network request. */
const MISSING_PHOTO_URI = "data:image/jpeg,";

/**
 * Keeps photos in the origin private file system, each named by its URI-encoded path. Creation is
 * asynchronous because `getUri` is not: every stored file needs an object URL in advance.
 */
export async function createBrowserPhotoStorage(): Promise<PhotoStorage> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(PHOTO_DIRECTORY, { create: true });
  const photos = new Map<string, { file: File; uri: string }>();

  async function loadPhoto(fileName: string) {
    const handle = await directory.getFileHandle(fileName);
    const file = await handle.getFile();
    photos.set(decodeURIComponent(fileName), { file, uri: URL.createObjectURL(file) });
  }

  async function writePhoto(relativePath: string, bytes: Uint8Array) {
    assertPhotoPath(relativePath);
    const fileName = encodeURIComponent(relativePath);
    const handle = await directory.getFileHandle(fileName, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes.slice());
    await stream.close();
    await loadPhoto(fileName);
  }

  const fileNames = await Array.fromAsync(directory.keys());
  await Promise.all(fileNames.map(loadPhoto));

  return {
    writePhoto,

    async importPhoto(sourceUri) {
      const response = await fetch(await normalizePhoto(sourceUri));
      const relativePath = buildPhotoPath(crypto.randomUUID());
      await writePhoto(relativePath, await response.bytes());
      return relativePath;
    },

    getUri: (relativePath) => photos.get(relativePath)?.uri ?? MISSING_PHOTO_URI,

    async deletePhotos(relativePaths) {
      for (const relativePath of relativePaths) {
        const wasStored = photos.delete(relativePath);
        if (wasStored) await directory.removeEntry(encodeURIComponent(relativePath));
      }
    },

    async readPhoto(relativePath) {
      const photo = photos.get(relativePath);
      return photo ? new Uint8Array(await photo.file.arrayBuffer()) : null;
    },

    listPhotoPaths: async () => [...photos.keys()],
  };
}
