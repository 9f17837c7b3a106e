import { DatabaseTooNewError, MigrationFailedError } from "./errors";
import { runTransaction } from "./run-transaction";
import type { SqliteConnection } from "./sqlite-connection";

/**
 * Applies the pending `scripts` in order, one transaction each, then enables foreign keys.
 * `user_version` holds the number of scripts applied.
 */
export async function applyMigrations(connection: SqliteConnection, scripts: string[]) {
  const [versionRow] = await connection.query("pragma user_version", []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > scripts.length) throw new DatabaseTooNewError(storedVersion, scripts.length);

  for (const [index, script] of scripts.entries()) {
    if (index >= storedVersion) await applyMigration(connection, script, index + 1);
  }
  await connection.execute("pragma foreign_keys = on");
}

async function applyMigration(connection: SqliteConnection, script: string, version: number) {
  try {
    // A table rebuild drops the old table, which would cascade deletes with foreign keys on.
    await connection.execute("pragma foreign_keys = off");
    await runTransaction(connection, async () => {
      await connection.execute(script);
      const violations = await connection.query("pragma foreign_key_check", []);
      if (violations.length > 0) throw new Error(`${violations.length} foreign key violations`);
      await connection.execute(`pragma user_version = ${version}`);
    });
  } catch (error) {
    throw new MigrationFailedError(version, error);
  }
}
