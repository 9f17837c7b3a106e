export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  { status: "picked"; uris: string[] } | { status: "cancelled" } | { status: "denied" };

interface PhotoRequest {
  /** The log that the photos are for. */
  logId: string;
  source: PhotoSource;
  /** At least 1. */
  maxCount: number;
}

export interface PickedPhotos {
  logId: string;
  uris: string[];
}

export interface PhotoPicker {
  /**
   * Requests any permission that `source` needs, then opens it. Resolves with at most `maxCount`
   * temporary URIs, which `PhotoStorage.importPhoto` makes permanent.
   */
  pickPhotos(request: PhotoRequest): Promise<PhotoPickResult>;
  /**
   * Android can destroy the Activity while the camera or picker covers it. Once it is recreated,
   * this resolves once with what was picked, and otherwise with null. A killed process keeps nothing.
   */
  takeInterruptedPick(): Promise<PickedPhotos | null>;
}
