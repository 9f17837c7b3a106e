import { randomUUID } from "node:crypto";
import {
  createTestDatabase,
  dumpTables,
  openTestSqlite,
  readMigrationScripts,
} from "@dabba/app/test/database";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { openDatabase } from "./database";
import { DatabaseTooNewError, MigrationFailedError } from "./errors";
import { applyMigrations } from "./migrate";
import { spiceStock } from "./schema/stock";

async function createFilledConnection() {
  const connection = openTestSqlite();
  const database = await openDatabase(connection, randomUUID);
  await seedCookLog(database, await seedBlend(database), { ratings: { heat: 3 } });
  return { connection, rowsBefore: await dumpTables(connection) };
}

const applyNextMigration = (connection, script) =>
  applyMigrations(connection, [...readMigrationScripts(), script]);

const insertStock = (executor, name) =>
  executor.insert(spiceStock).values({ id: name, name, nameKey: name }).run();

describe("migrations", () => {
  test("keeps every row when a migrated database is opened again", async () => {
    const { connection, rowsBefore } = await createFilledConnection();
    await openDatabase(connection, randomUUID);
    expect(await dumpTables(connection)).toEqual(rowsBefore);
  });

  test("enables foreign keys when no migration is pending", async () => {
    const { connection } = await createFilledConnection();
    await connection.execute("pragma foreign_keys = off");
    await openDatabase(connection, randomUUID);
    expect(await connection.query("pragma foreign_keys", [])).toEqual([[1]]);
  });

  test("refuses a database newer than the app and erases nothing", async () => {
    const { connection, rowsBefore } = await createFilledConnection();
    await connection.execute("pragma user_version = 999");
    await expect(openDatabase(connection, randomUUID)).rejects.toThrow(DatabaseTooNewError);
    expect(await dumpTables(connection)).toEqual(rowsBefore);
  });

  test.each([
    ["fails partway", "delete from ratings; drop table missing_table;"],
    ["breaks a foreign key", "delete from blends;"],
  ])("rolls back a migration that %s", async (_case, script) => {
    const { connection, rowsBefore } = await createFilledConnection();
    await expect(applyNextMigration(connection, script)).rejects.toThrow(MigrationFailedError);
    await openDatabase(connection, randomUUID);
    expect(await dumpTables(connection)).toEqual(rowsBefore);
  });

  test("keeps child rows when a migration rebuilds their parent table", async () => {
    const { connection, rowsBefore } = await createFilledConnection();
    await applyNextMigration(
      connection,
      `create table new_blends (id text primary key, name, name_key, archived, best_log_id, created_at);
       insert into new_blends select * from blends;
       drop table blends;
       alter table new_blends rename to blends;`,
    );
    expect(await dumpTables(connection)).toEqual(rowsBefore);
  });
});

describe("transactions", () => {
  test("keeps a concurrent write when a transaction rolls back", async () => {
    const database = await createTestDatabase();
    let concurrentWrite = Promise.resolve();
    const transaction = database.transaction(async (handle) => {
      concurrentWrite = insertStock(database, "kept");
      await insertStock(handle, "discarded");
      throw new Error("aborted");
    });

    await expect(transaction).rejects.toThrow("aborted");
    await concurrentWrite;
    expect(await database.select({ id: spiceStock.id }).from(spiceStock)).toEqual([{ id: "kept" }]);
  });

  test("reports a full disk as the cause and stays usable", async () => {
    const connection = openTestSqlite();
    const database = await createTestDatabase(connection);
    await connection.execute("pragma max_page_count = 1");

    await expect(
      database.transaction((handle) => insertStock(handle, "x".repeat(20_000))),
    ).rejects.toMatchObject({ cause: { message: "database or disk is full" } });
    await database.transaction((handle) => insertStock(handle, "cumin"));
    expect(await database.$count(spiceStock)).toBe(1);
  });
});
