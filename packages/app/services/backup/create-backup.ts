import { readRecords } from "@dabba/app/data/backup/read-records";
import { BackupError, type BackupProblem } from "@dabba/domain/backup/backup-error";
import { createProgressCounter } from "@dabba/domain/backup/batches";
import {
  type BackupDocument,
  type BackupLog,
  buildDocument,
  getPhotoPaths,
} from "@dabba/domain/backup/document";
import { parseDocument } from "@dabba/domain/backup/parse-document";
import { countRecords, type RecordCounts } from "@dabba/domain/backup/record-counts";
import { toCalendarDate } from "@dabba/domain/dates/calendar-date";
import { Uint8ArrayReader, ZipWriter } from "@zip.js/zip.js";
import {
  CODEC_OPTIONS,
  DOCUMENT_ENTRY_NAME,
  MAX_BACKUP_PHOTO_COUNT,
  MAX_DOCUMENT_BYTES,
  MAX_PHOTO_BYTES,
} from "./archive-format";
import type { BackupContext } from "./context";

export interface CreatedBackup {
  uri: string;
  counts: RecordCounts;
  /** Photos left out because their file is missing or above `MAX_PHOTO_BYTES`. */
  omittedPhotoCount: number;
  /** Why a restore would refuse the file. It is written regardless: it may be the only copy. */
  problem: BackupProblem | null;
}

/** Writes the notebook to a zip file, one photo at a time. A failure leaves no file. */
export async function createBackup(context: BackupContext): Promise<CreatedBackup> {
  const { backupFiles, database, startStage } = context;
  const createdAt = Date.now();
  const records = await readRecords(database, startStage("read-records"));
  const file = await backupFiles.createFile(`dabba-backup-${toCalendarDate(createdAt)}.zip`);

  try {
    const output = new WritableStream<Uint8Array>({ write: (chunk) => file.writeChunk(chunk) });
    const archive = new ZipWriter(output);
    const logs = await writePhotos(context, archive, records.logs);
    const document = buildDocument({ ...records, logs }, createdAt);
    const { uncompressedSize } = await writeDocument(context, archive, document);
    await archive.close();

    const counts = countRecords(document);
    return {
      counts,
      omittedPhotoCount: countRecords(records).photos - counts.photos,
      problem: await findRestoreProblem(context, document, uncompressedSize),
      uri: await file.finish(),
    };
  } catch (error) {
    await file.discard();
    throw error;
  }
}

/** Returns `logs` with only the photos that were written. */
async function writePhotos(context: BackupContext, archive: ZipWriter<unknown>, logs: BackupLog[]) {
  const paths = new Set(getPhotoPaths(logs));
  const addProgress = createProgressCounter(paths.size, context.startStage("copy-photos"));
  const writtenPaths = new Set<string>();

  for (const path of paths) {
    const bytes = await context.photoStorage.readPhoto(path);
    if (bytes && bytes.length <= MAX_PHOTO_BYTES) {
      // JPEG data does not compress further.
      await archive.add(path, new Uint8ArrayReader(bytes), { ...CODEC_OPTIONS, level: 0 });
      writtenPaths.add(path);
    }
    await addProgress();
  }
  return logs.map((log) => ({
    ...log,
    photos: log.photos.filter(({ path }) => writtenPaths.has(path)),
  }));
}

function writeDocument(
  context: BackupContext,
  archive: ZipWriter<unknown>,
  document: BackupDocument,
) {
  const onProgress = context.startStage("write-records");
  const bytes = new TextEncoder().encode(JSON.stringify(document));
  return archive.add(DOCUMENT_ENTRY_NAME, new Uint8ArrayReader(bytes), {
    ...CODEC_OPTIONS,
    onprogress: (byteCount) => onProgress(byteCount, bytes.length),
  });
}

async function findRestoreProblem(
  context: BackupContext,
  document: BackupDocument,
  documentByteLength: number,
): Promise<BackupProblem | null> {
  if (documentByteLength > MAX_DOCUMENT_BYTES) return { kind: "document-too-large" };
  if (countRecords(document).photos > MAX_BACKUP_PHOTO_COUNT) return { kind: "too-many-photos" };
  try {
    await parseDocument(document, context.startStage("check-records"));
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
}
