import type { SqliteConnection } from "@dabba/app/db/sqlite-connection";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { LRUCache } from "lru-cache";

export const MAX_PREPARED_STATEMENT_COUNT = 64;

/** Opens the notebook with expo-sqlite's async API, which runs statements off the JS thread. */
export async function openSqlite(): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync("dabba.db");
  await sqlite.execAsync("pragma journal_mode = wal");

  const preparedStatements = new LRUCache<string, SQLiteStatement>({
    max: MAX_PREPARED_STATEMENT_COUNT,
    // Finalizing a failed statement repeats its error, which `query` has already thrown.
    dispose: (prepared) => void prepared.finalizeAsync().catch(() => undefined),
  });

  return {
    execute: (script) => sqlite.execAsync(script),
    async query(statement, parameters) {
      const prepared = preparedStatements.get(statement) ?? (await sqlite.prepareAsync(statement));
      preparedStatements.set(statement, prepared);
      try {
        const result = await prepared.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // A statement that did not run to its end can still hold a lock.
        preparedStatements.delete(statement);
        throw error;
      }
    },
  };
}
