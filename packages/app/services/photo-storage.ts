/**
 * The app's own copies of log photos. A path has the form `photos/<id>.jpg` and is relative to the
 * document directory, because iOS moves that directory on update.
 */
export interface PhotoStorage {
  /**
   * Stores an upright JPEG copy of `sourceUri`, at most 2,048 px on its longer side and without
   * metadata, and resolves with its path. A failure leaves no file.
   */
  importPhoto(sourceUri: string): Promise<string>;
  /** Returns a URI for an image view. The file may be missing, in which case the load fails. */
  getUri(relativePath: string): string;
  /** Missing files are ignored. */
  deletePhotos(relativePaths: readonly string[]): Promise<void>;
  /** Resolves with null if the file is missing. */
  readPhoto(relativePath: string): Promise<Uint8Array | null>;
  /** Creates or replaces the file. Rejects a `relativePath` that fails `isPhotoPath`. */
  writePhoto(relativePath: string, bytes: Uint8Array): Promise<void>;
  listPhotoPaths(): Promise<string[]>;
}
