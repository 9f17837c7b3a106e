import type { SqliteConnection } from "./sqlite-connection";

/** Commits if `run` resolves and rolls back otherwise. The caller must own the connection. */
export async function runTransaction<Result>(
  connection: SqliteConnection,
  run: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("begin");
  try {
    const result = await run();
    await connection.execute("commit");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on errors such as SQLITE_FULL. ROLLBACK then fails, and its
    // error must not replace the cause.
    await connection.execute("rollback").catch(() => undefined);
    throw error;
  }
}
