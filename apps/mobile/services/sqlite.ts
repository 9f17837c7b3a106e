import type { SqliteConnection } from "@dabba/app/db/sqlite-connection";
import { openDatabaseAsync } from "expo-sqlite";

/** Opens the notebook with expo-sqlite's async API, which runs statements off the JS thread. */
export async function openSqlite(): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync("dabba.db");
  await sqlite.execAsync("pragma journal_mode = wal");

  return {
    execute: (script) => sqlite.execAsync(script),
    async query(statement, parameters) {
      const prepared = await sqlite.prepareAsync(statement);
      try {
        const result = await prepared.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await prepared.finalizeAsync();
      }
    },
  };
}
