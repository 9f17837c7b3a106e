import { createTestDatabase } from "@dabba/app/test/database";
import { getSettings, updateSettings } from "./repository";

test("returns the defaults on a fresh install", async () => {
  expect(await getSettings(await createTestDatabase())).toEqual({
    guideDone: false,
    pendingHintIds: [],
    agedDays: 180,
    appearance: "system",
    lastBackupAt: null,
  });
});

test("changes only the given settings", async () => {
  const database = await createTestDatabase();
  await updateSettings(database, { agedDays: 90 });
  await updateSettings(database, { pendingHintIds: ["cook"] });
  expect(await getSettings(database)).toMatchObject({
    agedDays: 90,
    pendingHintIds: ["cook"],
    appearance: "system",
  });
});
