import { setBlendArchived } from "@dabba/app/data/blends/repository";
import { LimitReachedError } from "@dabba/app/data/limits/limit-reached-error";
import { getUsage } from "@dabba/app/data/limits/repository";
import { stepTimers } from "@dabba/app/db/schema/log-records";
import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLog, seedCookLogs, seedPro } from "@dabba/app/test/seed";
import { findLastNote, findLog } from "./detail-repository";
import {
  deleteLog,
  finishLog,
  setComparisonResult,
  setCookedAt,
  setNote,
  setRating,
  startCook,
} from "./repository";

async function createFixture(logCount = 0) {
  const database = await createTestDatabase();
  const blend = await seedBlend(database);
  const logIds = await seedCookLogs(database, blend, logCount, { cookedAt: 100 });
  const cookBlend = (logId = undefined) => startCook(database, { ...blend, servings: 4 }, logId);
  return { database, blend, logIds, logId: logIds[0], cookBlend };
}

afterEach(() => jest.useRealTimers());

describe("startCook", () => {
  test("stores a scaled snapshot in the cooking state", async () => {
    const { database, cookBlend } = await createFixture();
    expect(await findLog(database, await cookBlend())).toMatchObject({
      status: "cooking",
      blendName: "Weeknight curry",
      versionNumber: 1,
      cookNumber: 1,
      previousLog: null,
      snapshot: { servings: 4, saltGrams: "6", spices: [{ name: "Cumin", roundedAmount: "2" }] },
    });
  });

  test("creates one log on a double tap, also in the last free slot", async () => {
    const { database, cookBlend } = await createFixture(9);
    expect(await Promise.all([cookBlend("key"), cookBlend("key")])).toEqual(["key", "key"]);
    expect(await getUsage(database)).toEqual({ logCount: 10 });
  });

  test("gives the last free slot to one of two concurrent cooks", async () => {
    const { cookBlend } = await createFixture(9);
    expect(await Promise.allSettled([cookBlend(), cookBlend()])).toMatchObject([
      { status: "fulfilled" },
      { status: "rejected", reason: { limit: "logs" } },
    ]);
  });

  test("counts the logs of other and archived blends toward the limit", async () => {
    const { database, cookBlend } = await createFixture();
    const otherBlend = await seedBlend(database);
    await seedCookLogs(database, otherBlend, 10);
    await setBlendArchived(database, otherBlend.blendId, true);
    await expect(cookBlend()).rejects.toThrow(LimitReachedError);
  });

  test("uses the slot of a deleted log", async () => {
    const { database, logId, cookBlend } = await createFixture(10);
    await deleteLog(database, logId);
    expect(await cookBlend("key")).toBe("key");
  });

  test("keeps logs over the limit when Pro ends, and blocks new ones", async () => {
    const { database, cookBlend } = await createFixture(10);
    await seedPro(database);
    await cookBlend();
    await seedPro(database, false);
    await expect(cookBlend()).rejects.toThrow(LimitReachedError);
    expect(await getUsage(database)).toEqual({ logCount: 11 });
  });
});

describe("findLog", () => {
  test("returns null for an unknown id", async () => {
    expect(await findLog(await createTestDatabase(), "unknown")).toBeNull();
  });

  test("orders logs with an equal date by insertion, within their blend", async () => {
    const { database, blend, logIds } = await createFixture(2);
    await seedCookLog(database, await seedBlend(database), { cookedAt: 100 });
    const logId = await seedCookLog(database, blend, { cookedAt: 100 });
    expect(await findLog(database, logId)).toMatchObject({
      cookNumber: 3,
      previousLog: { id: logIds[1] },
    });
  });

  test("follows an edited date", async () => {
    const { database, logIds } = await createFixture(3);
    await setCookedAt(database, logIds[2], 50);
    expect((await findLog(database, logIds[0])).previousLog.id).toBe(logIds[2]);
  });
});

describe("editing a log", () => {
  test("sets, changes and clears ratings independently", async () => {
    const { database, logId } = await createFixture(1);
    await setRating(database, logId, { axis: "heat", value: 2 });
    await setRating(database, logId, { axis: "aroma", value: 3 });
    await setRating(database, logId, { axis: "aroma", value: 5 });
    await setRating(database, logId, { axis: "heat", value: null });
    expect((await findLog(database, logId)).ratings).toEqual({ aroma: 5 });
  });

  test("keeps a note exactly as typed", async () => {
    const { database, logId } = await createFixture(1);
    await setNote(database, logId, " Less 'chilli'\nnext time 🌶 ");
    expect((await findLog(database, logId)).note).toBe(" Less 'chilli'\nnext time 🌶 ");
  });

  test("rejects a note of more than 2,000 characters", async () => {
    const { database, logId } = await createFixture(1);
    await expect(setNote(database, logId, "a".repeat(2_001))).rejects.toThrow("2001 characters");
  });

  test("never stores a future date", async () => {
    jest.useFakeTimers({ now: 5_000 });
    const { database, logId } = await createFixture(1);
    await setCookedAt(database, logId, 9_000);
    expect((await findLog(database, logId)).cookedAt).toBe(5_000);
  });

  test("deletes only that log's timers when it is finished", async () => {
    const { database, cookBlend } = await createFixture();
    for (const logId of [await cookBlend("first"), await cookBlend("second")]) {
      await database.insert(stepTimers).values({ logId, stepIndex: 0, durationMs: 1, endsAt: 1 });
    }
    await finishLog(database, "first");
    expect((await findLog(database, "first")).status).toBe("finished");
    expect(await database.select().from(stepTimers)).toMatchObject([{ logId: "second" }]);
  });
});

describe("comparisonResult", () => {
  test.each([
    ["better", "an older log is deleted", (database, logIds) => deleteLog(database, logIds[0])],
    [null, "the compared log is deleted", (database, logIds) => deleteLog(database, logIds[1])],
    [null, "another log precedes it", (database, logIds) => setCookedAt(database, logIds[1], 1)],
    [null, "it is cleared", (database, logIds) => setComparisonResult(database, logIds[2], null)],
  ])("is %s after %s", async (expectedResult, _case, applyChange) => {
    const { database, logIds } = await createFixture(3);
    await setComparisonResult(database, logIds[2], "better");
    await applyChange(database, logIds);
    expect((await findLog(database, logIds[2])).comparisonResult).toBe(expectedResult);
  });
});

describe("findLastNote", () => {
  test("skips later logs whose note is blank", async () => {
    const { database, blend } = await createFixture();
    await seedCookLog(database, blend, { cookedAt: 1, note: "Too sour" });
    const logId = await seedCookLog(database, blend, { cookedAt: 2, note: "Less chilli" });
    await seedCookLog(database, blend, { cookedAt: 3, note: " \n" });
    expect(await findLastNote(database, blend.blendId)).toEqual({
      logId,
      cookedAt: 2,
      note: "Less chilli",
    });
  });

  test("returns null if no log has a note", async () => {
    const { database, blend } = await createFixture(1);
    expect(await findLastNote(database, blend.blendId)).toBeNull();
  });
});
