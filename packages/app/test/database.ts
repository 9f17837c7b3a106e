import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import { createDatabase } from "@dabba/app/db/client";
import { applyMigrations } from "@dabba/app/db/migrate";
import type { SqliteConnection } from "@dabba/app/db/sqlite-connection";
import { readMigrationFiles } from "drizzle-orm/migrator";

/** Opens an unmigrated connection. Foreign keys start off, as they do in expo-sqlite. */
export function openTestSqlite(path = ":memory:"): SqliteConnection {
  const sqlite = new DatabaseSync(path, { enableForeignKeyConstraints: false, returnArrays: true });
  return {
    execute: async (script) => sqlite.exec(script),
    query: async (statement, parameters) =>
      Array.from(sqlite.prepare(statement).all(...parameters), (row) => Object.values(row)),
  };
}

/** Reads the migrations from disk, because importing them needs Babel and scripts run without it. */
export function readMigrationScripts() {
  const migrationsFolder = join(__dirname, "../db/migrations");
  return readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql.join(""));
}

/** Returns an empty database with the real migrations applied. */
export async function createTestDatabase(connection = openTestSqlite()) {
  await applyMigrations(connection, readMigrationScripts());
  return createDatabase(connection, randomUUID);
}

/** Returns the rows of every table that has any, by table name. */
export async function dumpTables(connection: SqliteConnection) {
  const tables = await connection.query("select name from sqlite_schema where type = 'table'", []);
  const rowsByTable: Record<string, unknown[][]> = {};
  for (const [name] of tables) {
    const rows = await connection.query(`select * from "${name}"`, []);
    if (rows.length > 0) rowsByTable[String(name)] = rows;
  }
  return rowsByTable;
}
