import { setBestLog } from "@dabba/app/data/blends/repository";
import { deleteVersion } from "@dabba/app/data/blends/version-repository";
import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { findBlendHistory, findLogDiff, listVersionHistory } from "./repository";

async function createHistory() {
  const database = await createTestDatabase();
  const blend = await seedBlend(database);
  const version = await seedVersion(database, blend, { baseServings: 4 });
  const laterId = await seedCookLog(database, version, { cookedAt: 2, ratings: { aroma: 5 } });
  const earlierId = await seedCookLog(database, blend, { cookedAt: 1 });
  await seedCookLog(database, await seedBlend(database));
  return { database, blendId: blend.blendId, version, earlierId, laterId };
}

test("lists a blend's cooks oldest first, omitting unrated axes", async () => {
  const { database, blendId, earlierId, laterId } = await createHistory();
  expect((await findBlendHistory(database, blendId)).cooks).toEqual([
    { id: earlierId, cookNumber: 1, cookedAt: 1, versionNumber: 1, ratings: {} },
    { id: laterId, cookNumber: 2, cookedAt: 2, versionNumber: 2, ratings: { aroma: 5 } },
  ]);
});

test("reports whether the best log has adjustments", async () => {
  const { database, blendId, version, laterId } = await createHistory();
  const adjustments = [{ target: "salt", saltGrams: "5" }];
  const adjustedId = await seedCookLog(database, version, { adjustments });

  await setBestLog(database, laterId, true);
  expect(await findBlendHistory(database, blendId)).toMatchObject({ isBestLogAdjusted: false });
  await setBestLog(database, adjustedId, true);
  expect(await findBlendHistory(database, blendId)).toMatchObject({ isBestLogAdjusted: true });
});

test("diffs two logs in the requested direction", async () => {
  const { database, earlierId, laterId } = await createHistory();
  const { changes } = await findLogDiff(database, laterId, earlierId);
  expect(changes[0]).toEqual({ kind: "servings", previous: 4, current: 2 });
});

test("returns no diff for an unknown log", async () => {
  const { database, laterId } = await createHistory();
  expect(await findLogDiff(database, "unknown", laterId)).toBeNull();
});

test("diffs a version against the preceding version that still exists", async () => {
  const { database, blendId } = await createHistory();
  const deletedVersion = await seedVersion(database, { blendId }, { baseServings: 6 });
  await seedVersion(database, { blendId }, { baseServings: 8 });
  await deleteVersion(database, deletedVersion.versionId);

  const { items } = await listVersionHistory(database, blendId);

  expect(items).toMatchObject([
    { number: 4, logCount: 0, diff: { previousNumber: 2 } },
    { number: 2, logCount: 1, diff: { previousNumber: 1 } },
    { number: 1, logCount: 1, diff: null },
  ]);
  expect(items[0].diff.changes[0]).toEqual({ kind: "servings", previous: 4, current: 8 });
});

test("diffs versions across a page boundary", async () => {
  const { database, blendId } = await createHistory();
  for (let number = 3; number <= 14; number++) await seedVersion(database, { blendId });

  const firstPage = await listVersionHistory(database, blendId);
  const secondPage = await listVersionHistory(database, blendId, firstPage.nextCursor);

  expect(firstPage.items.at(-1)).toMatchObject({ number: 3, diff: { previousNumber: 2 } });
  expect(secondPage).toMatchObject({ items: [{ number: 2 }, { number: 1 }], nextCursor: null });
});
