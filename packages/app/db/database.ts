import { createDatabase, type Database } from "./client";
import { applyMigrations } from "./migrate";
import bundle from "./migrations/migrations";
import type { SqliteConnection } from "./sqlite-connection";

export type { Database, Executor } from "./client";

/**
 * Migrates `connection` to the current schema and wraps it. `createId` generates record ids.
 * Rejects with `MigrationFailedError` or `DatabaseTooNewError`, and erases nothing in either case.
 */
export async function openDatabase(
  connection: SqliteConnection,
  createId: () => string,
): Promise<Database> {
  await applyMigrations(connection, Object.values(bundle.migrations));
  return createDatabase(connection, createId);
}
