import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { listCookSummaries, listVersionHistory } from "./repository";

async function createHistory() {
  const database = await createTestDatabase();
  const blend = await seedBlend(database);
  const version = await seedVersion(database, blend, { baseServings: 4 });
  const laterId = await seedCookLog(database, version, { cookedAt: 2, ratings: { aroma: 5 } });
  const earlierId = await seedCookLog(database, blend, { cookedAt: 1 });
  await seedCookLog(database, await seedBlend(database));
  return { database, blendId: blend.blendId, earlierId, laterId };
}

it("lists a blend's cooks oldest first, omitting unrated axes", async () => {
  const { database, blendId, earlierId, laterId } = await createHistory();
  expect(await listCookSummaries(database, blendId)).toEqual([
    { id: earlierId, cookNumber: 1, cookedAt: 1, versionNumber: 1, ratings: {} },
    { id: laterId, cookNumber: 2, cookedAt: 2, versionNumber: 2, ratings: { aroma: 5 } },
  ]);
});

it("lists a blend's versions newest first with their recipes", async () => {
  const { database, blendId } = await createHistory();
  expect(await listVersionHistory(database, blendId)).toMatchObject([
    { number: 2, logCount: 1, recipe: { baseServings: 4 } },
    { number: 1, logCount: 1, recipe: { baseServings: 2 } },
  ]);
});
