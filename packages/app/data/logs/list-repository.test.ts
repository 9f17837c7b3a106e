import { setBestLog } from "@dabba/app/data/blends/repository";
import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLog, seedCookLogs } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { listCookedBlends, listCookingLogs, listLogs } from "./list-repository";
import { setComparisonResult, setNote } from "./repository";

async function createFixture() {
  const database = await createTestDatabase();
  const dal = await seedBlend(database, { name: "Tadka dal" });
  const spices = [buildSpiceLine({ name: "Épazote" })];
  const keema = await seedBlend(database, { name: "Keema", spices });
  const dalLogId = await seedCookLog(database, dal, { cookedAt: 1 });
  await setNote(database, dalLogId, "50% less\nChilli");
  await seedCookLog(database, keema, { cookedAt: 2, status: "cooking" });
  const listNames = async (filter) =>
    (await listLogs(database, filter)).items.map((item) => item.blendName);
  return { database, dal, listNames };
}

describe("listLogs", () => {
  test("returns each log with its photos, marks and previous log", async () => {
    const { database, dal } = await createFixture();
    const logId = await seedCookLog(database, dal, { servings: 4, photoPaths: ["b.jpg", "a.jpg"] });
    await setBestLog(database, logId, true);
    await setComparisonResult(database, logId, "same");

    expect((await listLogs(database)).items).toMatchObject([
      {
        photos: [{ path: "b.jpg" }, { path: "a.jpg" }],
        isBest: true,
        comparisonResult: "same",
        cookNumber: 2,
        previousLog: { blendName: "Tadka dal", cookedAt: 1 },
      },
      { blendName: "Keema", previousLog: null },
      { blendName: "Tadka dal", previousLog: null, isBest: false, comparisonResult: null },
    ]);
  });

  test("pages through logs with an equal date, newest insertion first", async () => {
    const database = await createTestDatabase();
    const logIds = await seedCookLogs(database, await seedBlend(database), 24, { cookedAt: 1 });
    const first = await listLogs(database);
    const second = await listLogs(database, {}, first.nextCursor);
    expect([...first.items, ...second.items].map((item) => item.id)).toEqual(logIds.reverse());
    expect(second.nextCursor).toBeNull();
  });

  test("includes a previous log that is not in the result", async () => {
    const { database, dal } = await createFixture();
    await seedCookLog(database, dal, { note: "perfect" });
    expect((await listLogs(database, { search: "perfect" })).items).toMatchObject([
      { previousLog: { note: "50% less\nChilli" } },
    ]);
  });

  test("filters by blend", async () => {
    const { dal, listNames } = await createFixture();
    expect(await listNames({ blendId: dal.blendId })).toEqual(["Tadka dal"]);
  });

  test.each([
    ["  ", ["Keema", "Tadka dal"]],
    ["TADKA", ["Tadka dal"]],
    ["less chilli", ["Tadka dal"]],
    ["e\u0301pazote", ["Keema"]],
    ["dal cumin", ["Tadka dal"]],
    ["keema cumin", []],
    ["%", ["Tadka dal"]],
    ["_", []],
  ])("searches blend names, notes and spices for %j", async (search, expectedNames) => {
    const { listNames } = await createFixture();
    expect(await listNames({ search })).toEqual(expectedNames);
  });

  test("accepts a search of 5,000 words", async () => {
    const { listNames } = await createFixture();
    expect(await listNames({ search: "dal ".repeat(5_000) })).toEqual(["Tadka dal"]);
  });
});

test("lists only cooked blends for the filter, most recent first", async () => {
  const { database } = await createFixture();
  await seedBlend(database, { name: "Never cooked" });
  expect(await listCookedBlends(database)).toMatchObject([
    { name: "Keema" },
    { name: "Tadka dal" },
  ]);
});

test("lists the logs in the cooking state, of all blends or of one", async () => {
  const { database, dal } = await createFixture();
  expect(await listCookingLogs(database)).toMatchObject([{ blendName: "Keema", cookedAt: 2 }]);
  expect(await listCookingLogs(database, dal.blendId)).toEqual([]);
});
