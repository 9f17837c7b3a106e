export const PHOTO_DIRECTORY = "photos";

const PHOTO_PATH_PATTERN = new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]{1,64}\\.jpg$`);

export function buildPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** Paths also arrive in backup files, so one must not be able to address any other file. */
export function isPhotoPath(relativePath: string): boolean {
  return PHOTO_PATH_PATTERN.test(relativePath);
}

export function assertPhotoPath(relativePath: string): void {
  if (!isPhotoPath(relativePath)) {
    throw new Error(
      `relativePath must match ${buildPhotoPath("<id>")}, received ${JSON.stringify(relativePath)}`,
    );
  }
}
