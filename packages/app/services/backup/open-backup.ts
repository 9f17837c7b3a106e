import { readMergePlan } from "@dabba/app/data/backup/read-records";
import { isPhotoPath } from "@dabba/app/services/photo-path";
import { BackupError } from "@dabba/domain/backup/backup-error";
import { createProgressCounter, type ProgressCallback } from "@dabba/domain/backup/batches";
import { type BackupDocument, getPhotoPaths } from "@dabba/domain/backup/document";
import { parseDocument } from "@dabba/domain/backup/parse-document";
import { countRecords, type RecordCounts } from "@dabba/domain/backup/record-counts";
import { DOCUMENT_ENTRY_NAME, MAX_DOCUMENT_BYTES, MAX_PHOTO_BYTES } from "./archive-format";
import { type ArchiveEntries, readEntries, readEntry } from "./archive-reader";
import type { BackupContext } from "./context";

/** A validated backup whose file is open until `close` is called. */
export interface OpenedBackup {
  document: BackupDocument;
  /** What a restore would have added when the file was opened. */
  newCounts: RecordCounts;
  readPhoto(path: string): Promise<Uint8Array>;
  close(): Promise<void>;
}

/**
 * Opens the file picker and validates the whole picked file, writing nothing. Resolves with null if
 * the user cancels, and rejects with `BackupError` if the file cannot be restored.
 */
export async function openBackup(context: BackupContext): Promise<OpenedBackup | null> {
  const { backupFiles, database, startStage } = context;
  const file = await backupFiles.pickFile();
  if (!file) return null;

  try {
    const onReadProgress = startStage("read-records");
    const entries = await readEntries(file);
    // The version check comes before the name check, because a newer format may add entries.
    const document = await parseDocument(
      await readDocumentJson(entries, onReadProgress),
      startStage("check-records"),
    );
    const photoPaths = new Set(getPhotoPaths(document.logs));
    checkEntryNames(entries, photoPaths);

    const addProgress = createProgressCounter(photoPaths.size, startStage("check-photos"));
    for (const path of photoPaths) {
      await readPhoto(entries, path);
      await addProgress();
    }

    const { newRecords } = await readMergePlan(database, document);
    return {
      document,
      newCounts: countRecords(newRecords),
      readPhoto: (path) => readPhoto(entries, path),
      close: () => file.close(),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}

async function readDocumentJson(
  entries: ArchiveEntries,
  onProgress: ProgressCallback,
): Promise<unknown> {
  const entry = entries.get(DOCUMENT_ENTRY_NAME);
  if (!entry) throw new BackupError({ kind: "foreign-file" });
  if (entry.uncompressedSize > MAX_DOCUMENT_BYTES) {
    throw new BackupError({ kind: "document-too-large" });
  }

  const text = new TextDecoder().decode(await readEntry(entry, onProgress));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError({ kind: "invalid-document" }, error);
  }
}

function checkEntryNames(entries: ArchiveEntries, photoPaths: Set<string>) {
  for (const entryName of entries.keys()) {
    const isPhoto = isPhotoPath(entryName) && photoPaths.has(entryName);
    if (!isPhoto && entryName !== DOCUMENT_ENTRY_NAME) {
      throw new BackupError({ kind: "unexpected-entry", entryName });
    }
  }
}

async function readPhoto(entries: ArchiveEntries, path: string) {
  const entry = entries.get(path);
  if (!entry || !isPhotoPath(path)) throw new BackupError({ kind: "missing-photo" });
  if (entry.uncompressedSize > MAX_PHOTO_BYTES) throw new BackupError({ kind: "photo-too-large" });
  return readEntry(entry);
}
