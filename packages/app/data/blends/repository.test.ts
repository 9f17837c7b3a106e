import { saveDraft } from "@dabba/app/data/drafts/repository";
import { deleteLog, setComparisonResult } from "@dabba/app/data/logs/repository";
import { cookProgress, stepTimers } from "@dabba/app/db/schema/log-records";
import { createTestDatabase, dumpTables, openTestSqlite } from "@dabba/app/test/database";
import {
  buildNamedRecipe,
  seedBlend,
  seedCookLog,
  seedCookLogs,
  seedVersion,
} from "@dabba/app/test/seed";
import { NEW_BLEND_FORM_VALUES } from "@dabba/domain/forms/blend-form";
import { buildStep } from "@dabba/domain/test/builders";
import { deleteBlend, findBlend, setBestLog } from "./repository";
import { saveBlend } from "./save-blend";
import { deleteVersion } from "./version-repository";

async function createFixture() {
  const connection = openTestSqlite();
  const database = await createTestDatabase(connection);
  const blend = await seedBlend(database);
  const readBlend = (versionId = undefined) => findBlend(database, blend.blendId, versionId);
  return { connection, database, blend, readBlend };
}

describe("findBlend", () => {
  test("returns null for an unknown id", async () => {
    expect(await findBlend(await createTestDatabase(), "unknown")).toBeNull();
  });

  test("lists versions newest first with their log counts", async () => {
    const { database, blend, readBlend } = await createFixture();
    await seedCookLogs(database, blend, 2);
    await seedCookLog(database, await seedVersion(database, blend));
    expect(await readBlend()).toMatchObject({
      logCount: 3,
      nextVersionNumber: 3,
      versions: [
        { number: 2, logCount: 1 },
        { number: 1, logCount: 2 },
      ],
    });
  });

  test("returns the requested version, or the latest if it does not exist", async () => {
    const { database, blend, readBlend } = await createFixture();
    await seedVersion(database, blend);
    expect((await readBlend(blend.versionId)).version.number).toBe(1);
    expect((await readBlend("deleted")).version.number).toBe(2);
  });
});

describe("the best log", () => {
  test("replaces the earlier best", async () => {
    const { database, blend, readBlend } = await createFixture();
    await setBestLog(database, await seedCookLog(database, blend), true);
    const overrides = { cookedAt: 5, servings: 4, photoPaths: ["b.jpg", "a.jpg"] };
    const logId = await seedCookLog(database, blend, overrides);
    await setBestLog(database, logId, true);
    expect((await readBlend()).bestLog).toEqual({
      id: logId,
      cookedAt: 5,
      servings: 4,
      versionId: blend.versionId,
      versionNumber: 1,
      photoPath: "b.jpg",
    });
  });

  test.each([
    ["unmarked", (database, logId) => setBestLog(database, logId, false)],
    ["deleted", deleteLog],
  ])("is cleared when it is %s", async (_case, clear) => {
    const { database, blend, readBlend } = await createFixture();
    const [bestLogId, otherLogId] = await seedCookLogs(database, blend, 2);
    await setBestLog(database, bestLogId, true);
    await clear(database, otherLogId);
    expect((await readBlend()).bestLog.id).toBe(bestLogId);
    await clear(database, bestLogId);
    expect((await readBlend()).bestLog).toBeNull();
  });
});

describe("deleteVersion", () => {
  test("refuses the only version", async () => {
    const { database, blend, readBlend } = await createFixture();
    await expect(deleteVersion(database, blend.versionId)).rejects.toThrow("only version");
    expect((await readBlend()).version.recipe.spices).toHaveLength(1);
  });

  test("refuses a version that has a log", async () => {
    const { database, blend } = await createFixture();
    await seedCookLog(database, blend);
    await seedVersion(database, blend);
    await expect(deleteVersion(database, blend.versionId)).rejects.toMatchObject({
      cause: { message: "FOREIGN KEY constraint failed" },
    });
  });
});

describe("deleteBlend", () => {
  test("deletes every row of the blend and none of another", async () => {
    const { connection, database, blend: keptBlend } = await createFixture();
    await seedCookLog(database, keptBlend, { photoPaths: ["kept.jpg"] });
    const expectedRows = await dumpTables(connection);

    const blend = await seedBlend(database, { steps: [buildStep()] });
    const [, logId] = await seedCookLogs(database, blend, 2, {
      ratings: { heat: 3 },
      photoPaths: ["a.jpg"],
      adjustments: [{ target: "salt", saltGrams: "4" }],
    });
    const target = { kind: "improve", blendId: blend.blendId, logId };
    await setBestLog(database, logId, true);
    await setComparisonResult(database, logId, "better");
    await saveBlend(database, { target, recipe: buildNamedRecipe() });
    await saveDraft(database, { target, formValues: NEW_BLEND_FORM_VALUES });
    await database.insert(cookProgress).values({ logId });
    await database.insert(stepTimers).values({ logId, stepIndex: 0, durationMs: 1, endsAt: 1 });

    await deleteBlend(database, blend.blendId);
    expect(await dumpTables(connection)).toEqual(expectedRows);
  });

  test("returns the log ids and photo paths of that blend only", async () => {
    const { database, blend } = await createFixture();
    const logId = await seedCookLog(database, blend, { photoPaths: ["a.jpg", "b.jpg"] });
    await seedCookLog(database, await seedBlend(database), { photoPaths: ["kept.jpg"] });
    expect(await deleteBlend(database, blend.blendId)).toEqual({
      logIds: [logId],
      photoPaths: ["a.jpg", "b.jpg"],
    });
  });
});
