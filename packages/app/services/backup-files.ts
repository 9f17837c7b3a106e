interface BackupFileWriter {
  /** Appends `chunk`. Await each call before the next. */
  writeChunk(chunk: Uint8Array): Promise<void>;
  /** Closes the file and resolves with its URI, for `ShareSheet.shareFile`. */
  finish(): Promise<string>;
  /** Closes and deletes the file, after a failed or cancelled backup. */
  discard(): Promise<void>;
}

export interface BackupFileReader {
  byteLength: number;
  /** Resolves with fewer than `length` bytes only at the end of the file. Await each call. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Chunked file access, so that memory use does not grow with the size of a backup. */
export interface BackupFiles {
  /** Creates an empty temporary file named `fileName`, and deletes the previous one. */
  createFile(fileName: string): Promise<BackupFileWriter>;
  /** Opens the system file picker. Resolves with null if the user cancels. */
  pickFile(): Promise<BackupFileReader | null>;
}
