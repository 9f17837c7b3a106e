import { CODEC_OPTIONS } from "@dabba/app/services/backup/archive-format";
import { createBackup } from "@dabba/app/services/backup/create-backup";
import { openBackup } from "@dabba/app/services/backup/open-backup";
import { restoreBackup } from "@dabba/app/services/backup/restore-backup";
import { createFakeBackupFiles } from "@dabba/dev/fakes/backup-files";
import { createFakePhotoStorage } from "@dabba/dev/fakes/photo-storage";
import { insertNotebook } from "@dabba/dev/sample-data/insert-notebook";
import { buildSampleNotebook } from "@dabba/dev/sample-data/sample-notebook";
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from "@zip.js/zip.js";
import { createTestDatabase, dumpTables } from "./database";
import { createFaultySqlite } from "./faulty-sqlite";

/** One install's database and files, which is also a `BackupContext`. It starts with `notebook`. */
export async function createInstall(notebook = { blends: [], stock: [] }) {
  const sqlite = createFaultySqlite();
  const install = {
    sqlite,
    database: await createTestDatabase(sqlite),
    backupFiles: createFakeBackupFiles(),
    photoStorage: createFakePhotoStorage(),
    startStage: () => async () => {},

    /** Resolves with the bytes of a new backup file. */
    async backUp() {
      await createBackup(install);
      return install.backupFiles.createdFile.bytes;
    },
    openFile(bytes: Uint8Array) {
      install.backupFiles.pickedBytes = bytes;
      return openBackup(install);
    },
    async restoreFile(bytes: Uint8Array) {
      return restoreBackup(install, await install.openFile(bytes));
    },
    async dumpState() {
      return { tables: await dumpTables(sqlite), files: new Map(install.photoStorage.files) };
    },
  };

  let photoCount = 0;
  await insertNotebook(install.database, notebook, async (photoName) => {
    const path = `photos/${++photoCount}.jpg`;
    await install.photoStorage.writePhoto(path, encodeText(`pixels of ${photoName}`));
    return path;
  });
  return install;
}

/** Resolves with a backup of 3 blends, 5 versions, 8 logs, 5 photos and 12 stock items. */
export async function createSampleBackup() {
  return (await createInstall(buildSampleNotebook())).backUp();
}

export function encodeText(text: string) {
  return Uint8Array.from(Buffer.from(text));
}

/** Returns the parsed document of a backup file, and its other entries by name. */
export async function unpackBackup(bytes: Uint8Array) {
  const entries = {};
  for (const entry of await new ZipReader(
    new Uint8ArrayReader(bytes),
    CODEC_OPTIONS,
  ).getEntries()) {
    entries[entry.filename] = await entry.getData(new Uint8ArrayWriter());
  }
  const { "notebook.json": documentBytes, ...files } = entries;
  return { document: JSON.parse(Buffer.from(documentBytes).toString()), files };
}

export async function createZip(files: Record<string, Uint8Array>) {
  const archive = new ZipWriter(new Uint8ArrayWriter(), CODEC_OPTIONS);
  for (const [name, bytes] of Object.entries(files)) {
    await archive.add(name, new Uint8ArrayReader(bytes));
  }
  return archive.close();
}

/** Resolves with the sample backup after `edit` has mutated the result of `unpackBackup`. */
export async function createEditedBackup(edit) {
  const contents = await unpackBackup(await createSampleBackup());
  edit(contents);
  return createZip({
    "notebook.json": encodeText(JSON.stringify(contents.document)),
    ...contents.files,
  });
}
