export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  { status: "picked"; uris: string[] } | { status: "cancelled" } | { status: "denied" };

export interface PhotoPicker {
  /**
   * Requests any permission that `source` needs, then opens it. Resolves with at most `maxCount`
   * temporary URIs, which `PhotoStorage.importPhoto` makes permanent. `maxCount` is at least 1.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
}
