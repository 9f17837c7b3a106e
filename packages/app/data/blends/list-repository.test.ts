import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { getBlendTotals, listBlends } from "./list-repository";
import { setBlendArchived } from "./repository";

const listNames = async (database, search = "") =>
  (await listBlends(database, search)).items.map((item) => item.name);

test("returns a blend with its latest version, log count and last cook", async () => {
  const database = await createTestDatabase();
  const blend = await seedBlend(database);
  const spices = [buildSpiceLine({ name: "Turmeric" }), buildSpiceLine({ name: "Chilli" })];
  await seedCookLog(database, blend, { cookedAt: 200 });
  await seedCookLog(database, await seedVersion(database, blend, { spices }), { cookedAt: 100 });
  await seedCookLog(database, await seedBlend(database), { cookedAt: 50 });

  expect((await listBlends(database)).items[0]).toEqual({
    id: blend.blendId,
    name: "Weeknight curry",
    archived: false,
    latestVersionNumber: 2,
    spices,
    logCount: 2,
    lastCookedAt: 200,
  });
});

test("orders by last cook or creation, with archived blends at the end", async () => {
  const database = await createTestDatabase();
  await seedCookLog(database, await seedBlend(database, { name: "Older" }), { cookedAt: 1 });
  await seedCookLog(database, await seedBlend(database, { name: "Newer" }), { cookedAt: 2 });
  await seedBlend(database, { name: "Just created" });
  await setBlendArchived(database, (await seedBlend(database, { name: "Archived" })).blendId, true);
  expect(await listNames(database)).toEqual(["Just created", "Newer", "Older", "Archived"]);
});

test("pages through equal dates and into the archived blends without a gap or repeat", async () => {
  const database = await createTestDatabase();
  for (let index = 0; index < 30; index++) {
    const blend = await seedBlend(database);
    await seedCookLog(database, blend, { cookedAt: index % 3 });
    await setBlendArchived(database, blend.blendId, index < 10);
  }
  const first = await listBlends(database);
  const second = await listBlends(database, "", first.nextCursor);
  const third = await listBlends(database, "", second.nextCursor);

  const items = [first, second, third].flatMap((page) => page.items);
  expect([items.length, new Set(items.map((item) => item.id)).size]).toEqual([30, 30]);
  expect(items.findIndex((item) => item.archived)).toBe(20);
  expect(third.nextCursor).toBeNull();
});

test.each([
  ["%", ["100% heat"]],
  ["_", ["dal_2"]],
  ["  ЗИРА ", ["Зира и рис"]],
  ["ｶﾚｰ", ["カレー"]],
  ["heat 100", ["100% heat"]],
  ["' or 1=1 --", []],
])("searches names for %j", async (search, expectedNames) => {
  const database = await createTestDatabase();
  for (const name of ["100% heat", "dal_2", "Зира и рис", "カレー"]) {
    await seedBlend(database, { name });
  }
  expect(await listNames(database, search)).toEqual(expectedNames);
});

test("counts archived blends and their logs in the totals", async () => {
  const database = await createTestDatabase();
  const blend = await seedBlend(database);
  await seedBlend(database);
  await seedCookLog(database, blend);
  await setBlendArchived(database, blend.blendId, true);
  expect(await getBlendTotals(database)).toEqual({ blendCount: 2, archivedCount: 1, logCount: 1 });
});
