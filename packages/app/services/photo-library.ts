export interface PhotoLibrary {
  /** Requests add-only permission, then adds the image at `uri` to the system photo library. */
  saveImage(uri: string): Promise<"saved" | "denied">;
}
