import { readRecords } from "@dabba/app/data/backup/read-records";
import { findBlend, setBestLog } from "@dabba/app/data/blends/repository";
import { saveBlend } from "@dabba/app/data/blends/save-blend";
import {
  deleteVersion,
  findVersion,
  listVersions,
} from "@dabba/app/data/blends/version-repository";
import { LimitReachedError } from "@dabba/app/data/limits/limit-reached-error";
import { findLog } from "@dabba/app/data/logs/detail-repository";
import { deleteLog, setNote, setRating, startCook } from "@dabba/app/data/logs/repository";
import { listStock } from "@dabba/app/data/stock/repository";
import { logPhotos } from "@dabba/app/db/schema/log-records";
import { createInstall, createSampleBackup, encodeText } from "@dabba/app/test/backup";
import {
  buildNamedRecipe,
  seedBlend,
  seedCookLog,
  seedCookLogs,
  seedStockItem,
  seedVersion,
} from "@dabba/app/test/seed";
import { buildSampleNotebook } from "@dabba/dev/sample-data/sample-notebook";
import { buildSpiceAdjustment, buildSpiceLine } from "@dabba/domain/test/builders";

const buildCumin = (amount) => ({ spices: [buildSpiceLine({ amount })] });

const editVersion = (database, version, overrides) =>
  saveBlend(database, {
    target: { kind: "edit", ...version },
    recipe: buildNamedRecipe(overrides),
  });

/** Returns `[number, cumin amount, log count]` for each version, oldest first. */
async function summarizeVersions(database) {
  const versions = (await listVersions(database)).reverse();
  return versions.map(({ number, recipe, logCount }) => [
    number,
    recipe.spices[0].amount,
    logCount,
  ]);
}

/** Restores twice. The second restore must change nothing. */
async function restoreTwice(install, bytes) {
  await install.restoreFile(bytes);
  const state = await install.dumpState();
  const addedCounts = await install.restoreFile(bytes);
  expect(addedCounts).toEqual({ blends: 0, versions: 0, logs: 0, photos: 0, stock: 0 });
  expect(await install.dumpState()).toEqual(state);
}

/** Backs up version 1, with 1 tsp of cumin and one log marked as best, then deletes that log. */
async function backUpThenDeleteLog() {
  const install = await createInstall();
  const { database } = install;
  const version = await seedBlend(database);
  const logId = await seedCookLog(database, version);
  await setBestLog(database, logId, true);
  const bytes = await install.backUp();
  await deleteLog(database, logId);
  return { database, version, logId, restore: () => restoreTwice(install, bytes) };
}

describe("stored records", () => {
  test("keeps every edit made after the backup", async () => {
    const install = await createInstall(buildSampleNotebook());
    const { database } = install;
    const bytes = await install.backUp();
    await editVersion(database, { blendId: "keema", versionId: "keema-v1" }, { name: "Renamed" });
    await setNote(database, "tadka-dal-log-1", "Edited");
    await setRating(database, "tadka-dal-log-1", { axis: "heat", value: null });
    await database.delete(logPhotos);
    install.photoStorage.files.clear();
    const state = await install.dumpState();

    await install.restoreFile(bytes);

    expect(await install.dumpState()).toEqual(state);
  });
});

describe("versions", () => {
  test("restores a deleted version with its log, under its own number", async () => {
    const { database, version, restore } = await backUpThenDeleteLog();
    await seedVersion(database, version, buildCumin("2"));
    await deleteVersion(database, version.versionId);

    await restore();

    expect(await summarizeVersions(database)).toEqual([
      [1, "1", 1],
      [2, "2", 0],
    ]);
  });

  test("gives a version whose number is taken the highest number + 1, in order", async () => {
    const [source, target] = [await createInstall(), await createInstall()];
    const blend = await seedBlend(source.database);
    await target.restoreFile(await source.backUp());
    await seedVersion(source.database, blend, buildCumin("2"));
    await seedVersion(source.database, blend, buildCumin("3"));
    await seedVersion(target.database, blend, buildCumin("9"));

    await restoreTwice(target, await source.backUp());

    expect(await summarizeVersions(target.database)).toEqual([
      [1, "1", 0],
      [2, "9", 0],
      [3, "2", 0],
      [4, "3", 0],
    ]);
  });

  test("adds the recipe that a log was cooked with if its version was edited in place", async () => {
    const { database, version, restore } = await backUpThenDeleteLog();
    await editVersion(database, version, buildCumin("5"));

    await restore();

    expect(await summarizeVersions(database)).toEqual([
      [1, "5", 0],
      [2, "1", 1],
    ]);
  });

  test("reuses that added version if the log is deleted and restored again", async () => {
    const { database, version, logId, restore } = await backUpThenDeleteLog();
    await editVersion(database, version, buildCumin("5"));
    await restore();
    await deleteLog(database, logId);

    await restore();

    expect(await summarizeVersions(database)).toEqual([
      [1, "5", 0],
      [2, "1", 1],
    ]);
  });
});

describe("logs", () => {
  test("restores the best mark with its log", async () => {
    const { database, version, logId, restore } = await backUpThenDeleteLog();
    await restore();
    expect((await findBlend(database, version.blendId)).bestLog.id).toBe(logId);
  });

  test("keeps a best log that was chosen after the backup", async () => {
    const { database, version, restore } = await backUpThenDeleteLog();
    const laterLogId = await seedCookLog(database, version);
    await setBestLog(database, laterLogId, true);

    await restore();

    expect((await findBlend(database, version.blendId)).bestLog.id).toBe(laterLogId);
  });

  test("links a restored version and log to the stored log that they refer to", async () => {
    const install = await createInstall(buildSampleNotebook());
    const { database } = install;
    const bytes = await install.backUp();
    await deleteLog(database, "chicken-curry-log-6");
    await deleteVersion(database, "chicken-curry-v3");

    await restoreTwice(install, bytes);

    expect((await findVersion(database, "chicken-curry-v3")).parentLogId).toBe(
      "chicken-curry-log-5",
    );
    expect((await findLog(database, "chicken-curry-log-6")).comparisonResult).toBe("better");
  });

  test("keeps the order of logs with an equal cookedAt", async () => {
    const [source, target] = [await createInstall(), await createInstall()];
    const version = await seedBlend(source.database);
    const logIds = await seedCookLogs(source.database, version, 6, { cookedAt: 1_000 });

    await target.restoreFile(await source.backUp());

    const logs = await Promise.all(logIds.map((logId) => findLog(target.database, logId)));
    expect(logs.map(({ cookNumber }) => cookNumber)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test("keeps records over the free limits, which then block a new log", async () => {
    const [source, target] = [await createInstall(), await createInstall()];
    const version = await seedBlend(source.database);
    for (const amount of ["2", "3", "4"])
      await seedVersion(source.database, version, buildCumin(amount));
    await seedCookLogs(source.database, version, 12);

    expect(await target.restoreFile(await source.backUp())).toMatchObject({
      versions: 4,
      logs: 12,
    });
    await expect(startCook(target.database, { ...version, servings: 2 })).rejects.toThrow(
      LimitReachedError,
    );
  });

  test("gives a photo a new path if another log uses its path", async () => {
    const target = await createInstall();
    const { database, photoStorage } = target;
    await seedCookLog(database, await seedBlend(database), { photoPaths: ["photos/5.jpg"] });
    await photoStorage.writePhoto("photos/5.jpg", encodeText("stored"));

    await restoreTwice(target, await createSampleBackup());

    const { photos } = await findLog(database, "tadka-dal-log-1");
    expect(await photoStorage.readPhoto(photos[0].path)).toEqual(encodeText("pixels of dal"));
    expect(await photoStorage.readPhoto("photos/5.jpg")).toEqual(encodeText("stored"));
  });
});

describe("stock", () => {
  test("matches by name, and points every restored line at the stored item", async () => {
    const [source, target] = [await createInstall(), await createInstall()];
    const stockId = await seedStockItem(source.database, { name: "Épazote" });
    const version = await seedBlend(source.database, { spices: [buildSpiceLine({ stockId })] });
    await seedCookLog(source.database, version, {
      adjustments: [buildSpiceAdjustment(0, { stockId })],
    });
    await seedStockItem(target.database, { id: "stored", name: "épazote", inStock: false });

    await restoreTwice(target, await source.backUp());

    const line = { stockId: "stored" };
    expect(await readRecords(target.database)).toMatchObject({
      stock: [{ id: "stored", name: "épazote", inStock: false }],
      versions: [{ recipe: { spices: [line] } }],
      logs: [{ snapshot: { spices: [line] }, adjustments: [{ line }] }],
    });
  });

  test("does not duplicate an item that was renamed after the backup", async () => {
    const install = await createInstall();
    const id = await seedStockItem(install.database, { name: "Cumin" });
    const bytes = await install.backUp();
    await seedStockItem(install.database, { id, name: "Jeera" });

    await install.restoreFile(bytes);

    expect(await listStock(install.database)).toMatchObject([{ name: "Jeera" }]);
  });
});
