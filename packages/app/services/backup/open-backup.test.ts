import {
  createEditedBackup,
  createInstall,
  createSampleBackup,
  createZip,
  encodeText,
} from "@dabba/app/test/backup";
import { openBackup } from "./open-backup";

/** Opens `bytes` on a fresh install, which must stay empty, and returns the problem if any. */
async function getProblem(bytes) {
  const install = await createInstall();
  const [{ reason }] = await Promise.allSettled([install.openFile(bytes)]);
  expect(await install.dumpState()).toEqual({ tables: {}, files: new Map() });
  return reason && (reason.problem ?? reason);
}

test("counts what a valid backup would add, and writes nothing", async () => {
  const install = await createInstall();
  const { newCounts } = await install.openFile(await createSampleBackup());

  expect(newCounts).toEqual({ blends: 3, versions: 5, logs: 8, photos: 5, stock: 12 });
  expect(await install.dumpState()).toEqual({ tables: {}, files: new Map() });
});

test("resolves with null if the picker is cancelled", async () => {
  expect(await openBackup(await createInstall())).toBeNull();
});

test("accepts a backup that was extracted and compressed again", async () => {
  const bytes = await createEditedBackup(({ files }) => {
    files["photos/"] = new Uint8Array();
  });
  expect(await getProblem(bytes)).toBeUndefined();
});

test("reports a failed read as unreadable, and closes the file", async () => {
  const install = await createInstall();
  const bytes = await createSampleBackup();
  const close = jest.fn();
  install.backupFiles.pickFile = async () => ({
    byteLength: bytes.length,
    async readBytes(offset, length) {
      if (offset > 0) throw new Error("EIO");
      return bytes.slice(0, length);
    },
    close,
  });

  await expect(openBackup(install)).rejects.toMatchObject({ problem: { kind: "unreadable" } });
  expect(close).toHaveBeenCalledTimes(1);
});

test.each([
  ["a file that is not a zip", async () => encodeText("%PDF-1.7")],
  ["a zip without the document", () => createZip({ "word/document.xml": encodeText("<w/>") })],
  ["another app's notebook.json", () => createZip({ "notebook.json": encodeText('{"cells":[]}') })],
])("refuses %s as foreign", async (_, createFile) => {
  expect(await getProblem(await createFile())).toEqual({ kind: "foreign-file" });
});

test.each([0, 3, 100, 2_000, -100, -22, -1])("refuses a file truncated at byte %i", async (end) => {
  const bytes = await createSampleBackup();
  expect(await getProblem(bytes.slice(0, end))).toEqual({ kind: "truncated" });
});

test.each([
  ["a photo", "pixels of dal", 0],
  ["the document", "notebook.json", 500],
])("refuses a file with one bit flipped in %s", async (_, marker, offset) => {
  const bytes = await createSampleBackup();
  bytes[Buffer.from(bytes).indexOf(marker) + offset] ^= 1;
  expect(await getProblem(bytes)).toEqual({ kind: "corrupted" });
});

test("refuses a newer format version, whatever it holds", async () => {
  const bytes = await createZip({
    "notebook.json": encodeText('{"format":"dabba-backup","formatVersion":2}'),
    "videos/1.mp4": encodeText("frames"),
  });
  expect(await getProblem(bytes)).toEqual({ kind: "newer-format" });
});

test.each(["notes.txt", "../SQLite/dabba.db", "photos/../1.jpg", "photos/unused.jpg"])(
  "refuses the entry name %s",
  async (entryName) => {
    const bytes = await createEditedBackup(({ files }) => {
      files[entryName] = encodeText("content");
    });
    expect(await getProblem(bytes)).toEqual({ kind: "unexpected-entry", entryName });
  },
);

test("refuses an entry outside the photo directory even if a log refers to it", async () => {
  const bytes = await createEditedBackup(({ document, files }) => {
    document.logs[0].photos.push({ path: "../1.jpg", createdAt: 1 });
    files["../1.jpg"] = encodeText("content");
  });
  expect(await getProblem(bytes)).toEqual({ kind: "unexpected-entry", entryName: "../1.jpg" });
});

test("refuses a backup that lacks a log's photo", async () => {
  const bytes = await createEditedBackup(({ files }) => delete files["photos/3.jpg"]);
  expect(await getProblem(bytes)).toEqual({ kind: "missing-photo" });
});

test("refuses a photo above 20 MB", async () => {
  const bytes = await createEditedBackup(({ files }) => {
    files["photos/1.jpg"] = new Uint8Array(20_000_001);
  });
  expect(await getProblem(bytes)).toEqual({ kind: "photo-too-large" });
});

test("refuses a document that is not JSON", async () => {
  const bytes = await createZip({ "notebook.json": encodeText('{"format":"dabba-backup",') });
  expect(await getProblem(bytes)).toEqual({ kind: "invalid-document" });
});

test.each([
  ["a rating out of range", "tadka-dal-log-1", { ratings: { heat: 6 } }],
  ["a time that no date has", "tadka-dal-log-1", { cookedAt: 9e15 }],
  ["a log without a snapshot", "tadka-dal-log-1", { snapshot: null }],
  ["a duplicate id", "tadka-dal-log-1", { id: "tadka-dal-log-2" }],
  ["a duplicate version number", "chicken-curry-v2", { number: 1 }],
  ["a blend without a version", "keema-v1", { blendId: "tadka-dal", number: 2 }],
  ["an unknown blend", "chicken-curry-v1", { blendId: "unknown" }],
  ["an unknown version", "tadka-dal-log-1", { versionId: "unknown" }],
  ["a version of another blend", "tadka-dal-log-1", { versionId: "keema-v1" }],
  ["a best log of another blend", "keema", { bestLogId: "tadka-dal-log-1" }],
  ["an unknown parent log", "keema-v1", { parentLogId: "unknown" }],
  ["an unknown compared log", "tadka-dal-log-2", { comparedLogId: "unknown" }],
  [
    "an adjustment of an unknown line",
    "tadka-dal-log-1",
    { adjustments: [{ id: "1", target: "spice", lineIndex: 99, line: null }] },
  ],
])("refuses a document with %s", async (_, recordId, changes) => {
  const bytes = await createEditedBackup(({ document: { blends, versions, logs } }) => {
    const record = [...blends, ...versions, ...logs].find(({ id }) => id === recordId);
    Object.assign(record, changes);
  });
  expect(await getProblem(bytes)).toEqual({ kind: "invalid-document" });
});
