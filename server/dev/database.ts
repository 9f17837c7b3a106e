import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { type Database, runWithConnection } from "../src/db/client.ts";
import { applyMigrations } from "../src/db/migrate.ts";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/dabba";

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** CREATE DATABASE and DROP DATABASE need a connection to another database of the same server. */
function runInMaintenanceDatabase(
  databaseUrl: string,
  task: (database: Database, targetName: string) => Promise<unknown>,
) {
  const targetName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runWithConnection(replaceDatabaseName(databaseUrl, "postgres"), (database) =>
    task(database, targetName),
  );
}

/** Creates the database if it is missing, then applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await runInMaintenanceDatabase(databaseUrl, async (database, name) => {
    const { rowCount } = await database.execute(
      sql`select from pg_database where datname = ${name}`,
    );
    if (rowCount === 0) await database.execute(sql`create database ${sql.identifier(name)}`);
  });
  await applyMigrations(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runInMaintenanceDatabase(databaseUrl, (database, name) =>
    database.execute(sql`drop database if exists ${sql.identifier(name)} with (force)`),
  );
}

/** Returns the URL of a database that does not exist yet, on the development server. */
export function generateTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `dabba_tmp_${randomUUID().replaceAll("-", "")}`);
}
