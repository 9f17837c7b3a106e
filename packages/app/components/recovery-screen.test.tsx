import { DatabaseTooNewError, MigrationFailedError } from "@dabba/app/db/errors";
import bundle from "@dabba/app/db/migrations/migrations";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import { dumpTables } from "@dabba/app/test/database";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { pressButton } from "@dabba/mobile/test/interactions";
import { createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

async function createSeededApp() {
  const app = await createTestApp();
  await seedCookLog(app.database, await seedBlend(app.database));
  return { ...app, rowsBefore: await dumpTables(app.sqlite) };
}

function appendMigration(script) {
  jest.replaceProperty(bundle, "migrations", { ...bundle.migrations, appended: script });
}

afterEach(() => jest.restoreAllMocks());

it("appears after a migration fails halfway, and nothing is erased", async () => {
  const { sqlite, services, launch, rowsBefore } = await createSeededApp();
  appendMigration("delete from cook_logs; alter table missing add column name text;");

  await launch();

  expect(await screen.findByText("Couldn't update your notebook")).toBeOnTheScreen();
  expect(await dumpTables(sqlite)).toEqual(rowsBefore);
  expect(services.crashReporter.captureError).toHaveBeenCalledWith(
    expect.any(MigrationFailedError),
  );
});

it("opens the notebook on retry once the migration has disk space", async () => {
  const { sqlite, launch } = await createSeededApp();
  appendMigration("create table tags (name text);");
  sqlite.failStatements(/^create table/);
  await launch();
  expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();

  sqlite.clearFault();
  await pressButton("Try again");

  expect(await screen.findByText("Weeknight curry")).toBeOnTheScreen();
});

it("asks for an update if the database is newer than the app, and nothing is erased", async () => {
  const { sqlite, services, launch, rowsBefore } = await createSeededApp();
  await sqlite.execute("pragma user_version = 99");

  await launch();

  expect(await screen.findByText("Update Dabba to open your notebook")).toBeOnTheScreen();
  expect(await dumpTables(sqlite)).toEqual(rowsBefore);
  expect(await sqlite.query("pragma user_version", [])).toEqual([[99]]);
  expect(services.crashReporter.captureError).toHaveBeenCalledWith(expect.any(DatabaseTooNewError));
});

it("appears after a screen throws while rendering, and the error is reported", async () => {
  const { database, services, launch } = await createSeededApp();
  // Beyond the range of `Date`, so Blend List throws when it formats the date.
  await database.update(cookLogs).set({ cookedAt: 9e15 });
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});

  await launch();

  expect(await screen.findByText("Dabba hit a problem")).toBeOnTheScreen();
  expect(services.crashReporter.captureError).toHaveBeenCalledWith(expect.any(RangeError));
});
