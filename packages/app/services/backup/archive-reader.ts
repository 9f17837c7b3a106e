import type { BackupFileReader } from "@dabba/app/services/backup-files";
import { BackupError, type BackupProblem } from "@dabba/domain/backup/backup-error";
import type { ProgressCallback } from "@dabba/domain/backup/batches";
import { type FileEntry, Reader, Uint8ArrayWriter, ZipReader } from "@zip.js/zip.js";
import { CODEC_OPTIONS, MAX_BACKUP_PHOTO_COUNT } from "./archive-format";

/** The first bytes of a zip file. Its directory comes last, so a truncated file has only these. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** The file entries of an archive, by name. */
export type ArchiveEntries = Map<string, FileEntry>;

class RandomAccessReader extends Reader<BackupFileReader> {
  private readonly file: BackupFileReader;

  constructor(file: BackupFileReader) {
    super(file);
    this.file = file;
    this.size = file.byteLength;
  }

  override readUint8Array(offset: number, length: number) {
    return this.file.readBytes(offset, length).catch(rethrowAs({ kind: "unreadable" }));
  }
}

/** Reads the directory of a zip file, but no entry's content. Rejects with `BackupError`. */
export async function readEntries(file: BackupFileReader): Promise<ArchiveEntries> {
  const reader = new RandomAccessReader(file);
  const firstBytes = await reader.readUint8Array(0, ZIP_SIGNATURE.length);
  if (firstBytes.some((byte, index) => byte !== ZIP_SIGNATURE[index])) {
    throw new BackupError({ kind: "foreign-file" });
  }

  const entries = await new ZipReader(reader, CODEC_OPTIONS)
    .getEntries()
    .catch(rethrowAs({ kind: "truncated" }));
  const fileEntries = entries.filter((entry) => !entry.directory);
  if (fileEntries.length > MAX_BACKUP_PHOTO_COUNT + 1) {
    throw new BackupError({ kind: "too-many-photos" });
  }
  return new Map(fileEntries.map((entry) => [entry.filename, entry]));
}

/** Rejects with `BackupError` unless the content has the entry's declared size and checksum. */
export async function readEntry(
  entry: FileEntry,
  onProgress?: ProgressCallback,
): Promise<Uint8Array> {
  // zip.js stops inflating at the declared size, but treats a size of 0 as no limit.
  if (entry.uncompressedSize === 0) return new Uint8Array();
  return entry
    .getData(new Uint8ArrayWriter(), {
      checkSignature: true,
      onprogress: (byteCount) => onProgress?.(byteCount, entry.compressedSize),
    })
    .catch(rethrowAs({ kind: "corrupted" }));
}

function rethrowAs(problem: BackupProblem) {
  return (error: unknown): never => {
    throw error instanceof BackupError ? error : new BackupError(problem, error);
  };
}
