import { expect, test } from "vitest";
import { setUpTestDatabase } from "../../test/database.ts";
import { runScript } from "../../test/processes.ts";

const { url, queryRows } = setUpTestDatabase();

test("migrates an empty database when two deployments run it concurrently", async () => {
  await queryRows("drop schema public, drizzle cascade; create schema public");
  const runMigrations = () => runScript(["src/commands/migrate.ts"], { DATABASE_URL: url });

  const results = await Promise.all([runMigrations(), runMigrations()]);

  expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  expect(
    await queryRows("select tablename from pg_tables where schemaname = 'public' order by 1"),
  ).toEqual([{ tablename: "feedback" }, { tablename: "purchases" }]);
});
