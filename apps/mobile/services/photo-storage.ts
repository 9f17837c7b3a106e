import {
  assertPhotoPath,
  buildPhotoPath,
  isPhotoPath,
  PHOTO_DIRECTORY,
} from "@dabba/app/services/photo-path";
import type { PhotoStorage } from "@dabba/app/services/photo-storage";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { normalizePhoto } from "./normalize-photo";

function getPhotoFile(relativePath: string): File {
  assertPhotoPath(relativePath);
  return new File(Paths.document, relativePath);
}

/** Photos are written in the cache and then moved, so an interrupted write stores nothing. */
async function moveIntoStorage(temporaryFile: File, photoFile: File): Promise<void> {
  photoFile.parentDirectory.create({ idempotent: true });
  await temporaryFile.move(photoFile, { overwrite: true });
}

export function createPhotoStorage(): PhotoStorage {
  return {
    async importPhoto(sourceUri) {
      const temporaryFile = new File(await normalizePhoto(sourceUri));
      const relativePath = buildPhotoPath(randomUUID());
      await moveIntoStorage(temporaryFile, getPhotoFile(relativePath));
      return relativePath;
    },

    getUri: (relativePath) => Paths.join(Paths.document, relativePath),

    async deletePhotos(relativePaths) {
      for (const file of relativePaths.map(getPhotoFile)) {
        if (file.exists) file.delete();
      }
    },

    async readPhoto(relativePath) {
      const file = getPhotoFile(relativePath);
      return file.exists ? file.bytes() : null;
    },

    async writePhoto(relativePath, bytes) {
      const photoFile = getPhotoFile(relativePath);
      const temporaryFile = new File(Paths.cache, photoFile.name);
      await temporaryFile.write(bytes);
      await moveIntoStorage(temporaryFile, photoFile);
    },

    async listPhotoPaths() {
      const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => `${PHOTO_DIRECTORY}/${entry.name}`).filter(isPhotoPath);
    },
  };
}
