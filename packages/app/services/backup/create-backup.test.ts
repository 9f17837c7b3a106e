import { createHash } from "node:crypto";
import { readRecords } from "@dabba/app/data/backup/read-records";
import { entitlement } from "@dabba/app/db/schema/entitlement";
import { feedbackItems } from "@dabba/app/db/schema/feedback";
import { blends } from "@dabba/app/db/schema/notebook";
import { createInstall, unpackBackup } from "@dabba/app/test/backup";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { buildEdgeCaseNotebook } from "@dabba/dev/sample-data/edge-case-notebook";
import { generateNotebook } from "@dabba/dev/sample-data/generate-notebook";
import { buildSampleNotebook } from "@dabba/dev/sample-data/sample-notebook";
import { buildIngredientLine, buildSpiceLine, buildStep } from "@dabba/domain/test/builders";
import { createBackup } from "./create-backup";

async function expectRoundTrip(source) {
  const target = await createInstall();
  await target.restoreFile(await source.backUp());
  expect(await readRecords(target.database)).toEqual(await readRecords(source.database));
  expect(target.photoStorage.files).toEqual(source.photoStorage.files);
}

test.each([
  ["the sample notebook", buildSampleNotebook],
  ["the edge-case notebook", buildEdgeCaseNotebook],
  [
    "several batches of records",
    () => generateNotebook({ blendCount: 20, logCount: 120, seed: 1 }),
  ],
])("round-trips %s", async (_, buildNotebook) => {
  await expectRoundTrip(await createInstall(buildNotebook()));
});

test("round-trips a document that compresses to more than 64 KiB", async () => {
  const notebook = generateNotebook({ blendCount: 20, logCount: 600, seed: 1, now: 0 });
  const versions = notebook.blends.flatMap((blend) => blend.versions);
  for (const log of versions.flatMap((version) => version.logs)) {
    log.note = createHash("shake256", { outputLength: 100 })
      .update(String(log.cookedAt))
      .digest("base64");
  }

  await expectRoundTrip(await createInstall(notebook));
});

test("round-trips a blend and a log that are at every input limit", async () => {
  const source = await createInstall();
  const buildLines = (buildLine) => Array.from({ length: 100 }, (_, index) => buildLine(index));
  const name = "🌶".repeat(60);
  const version = await seedBlend(source.database, {
    name,
    baseServings: 1,
    spices: buildLines(() => buildSpiceLine({ name, amount: "1000" })),
    ingredients: buildLines((index) => buildIngredientLine({ grams: `1/${999_999_999 - index}` })),
    steps: buildLines(() => buildStep({ text: "x".repeat(300), minutes: 600 })),
  });
  const note = ` "\\\n${"🍛".repeat(1_996)}`;
  await seedCookLog(source.database, version, { servings: 20, note, cookedAt: -1 });

  await expectRoundTrip(source);
});

test("round-trips a photo whose bytes contain zip signatures", async () => {
  const source = await createInstall(buildSampleNotebook());
  const bytes = Uint8Array.of(0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 5, 6);
  source.photoStorage.files.set("photos/1.jpg", bytes);

  await expectRoundTrip(source);
});

test("holds no entitlement, install id or feedback", async () => {
  const source = await createInstall(buildSampleNotebook());
  await source.database
    .insert(entitlement)
    .values({ installId: "private", isPro: true, purchaseId: "private", restoreCode: "private" });
  await source.database
    .insert(feedbackItems)
    .values({ id: "1", category: "bug", text: "private", status: "queued", createdAt: 1 });

  const { document } = await unpackBackup(await source.backUp());

  expect(JSON.stringify(document)).not.toMatch(/private|isPro/);
});

test("writes each photo to the file before it reads the next", async () => {
  const source = await createInstall(buildSampleNotebook());
  const events = [];
  const file = await source.backupFiles.createFile("backup.zip");
  source.backupFiles.createFile = async () => file;
  source.photoStorage.readPhoto = async () => {
    events.push("read");
    return new Uint8Array(50_000);
  };
  file.writeChunk = async (chunk) => {
    if (chunk.length === 50_000) events.push("write");
  };

  await createBackup(source);

  expect(events.join(" ")).toBe("read write read write read write read write read write");
});

test("leaves out and counts a photo whose file is missing", async () => {
  const source = await createInstall(buildSampleNotebook());
  source.photoStorage.files.delete("photos/2.jpg");

  expect(await createBackup(source)).toMatchObject({ omittedPhotoCount: 1, problem: null });
  const target = await createInstall();
  const addedCounts = await target.restoreFile(source.backupFiles.createdFile.bytes);
  expect(addedCounts).toMatchObject({ logs: 8, photos: 4 });
});

test("reports a stored record that a restore would refuse, and still writes the file", async () => {
  const source = await createInstall(buildSampleNotebook());
  await source.database.update(blends).set({ name: "" });

  expect((await createBackup(source)).problem).toEqual({ kind: "invalid-document" });
  expect(source.backupFiles.createdFile.fileName).toMatch(/^dabba-backup-\d{4}-\d\d-\d\d\.zip$/);
});

test("discards the file if any write to it fails", async () => {
  const source = await createInstall(buildSampleNotebook());

  // Ends at the first index past the last chunk, where the backup succeeds.
  for (let failingIndex = 0; ; failingIndex++) {
    let chunkCount = 0;
    const file = {
      async writeChunk() {
        if (chunkCount++ === failingIndex) throw new Error("ENOSPC");
      },
      finish: jest.fn(),
      discard: jest.fn(),
    };
    source.backupFiles.createFile = async () => file;

    const [{ reason }] = await Promise.allSettled([createBackup(source)]);
    if (chunkCount <= failingIndex) {
      expect(failingIndex).toBeGreaterThan(10);
      break;
    }
    expect(reason.message).toBe("ENOSPC");
    expect(file.discard).toHaveBeenCalledTimes(1);
    expect(file.finish).not.toHaveBeenCalled();
  }
});
