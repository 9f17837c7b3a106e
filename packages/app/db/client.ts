import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { runTransaction } from "./run-transaction";
import { relationalSchema } from "./schema/relations";
import type { SqliteConnection } from "./sqlite-connection";

/**
 * Runs statements: either the database or the handle of an open transaction. Inside a transaction,
 * use only its handle; a statement on the database would wait for that transaction forever.
 */
export interface Executor
  extends Omit<SqliteRemoteDatabase<typeof relationalSchema>, "transaction" | "batch"> {
  createId(): string;
}

export interface Database extends Executor {
  transaction<Result>(run: (transaction: Executor) => Promise<Result>): Promise<Result>;
}

/**
 * Wraps a migrated connection. A mutex serializes statements and transactions, because a rollback
 * on the shared connection would otherwise discard an unrelated concurrent write.
 */
export function createDatabase(connection: SqliteConnection, createId: () => string): Database {
  const mutex = new Mutex();
  const query: SqliteConnection["query"] = (...args) => connection.query(...args);
  const transactionHandle = createExecutor(query, createId);
  const executor = createExecutor((...args) => mutex.runExclusive(() => query(...args)), createId);

  const transaction: Database["transaction"] = (run) =>
    mutex.runExclusive(() => runTransaction(connection, () => run(transactionHandle)));

  return Object.assign(executor, { transaction });
}

function createExecutor(query: SqliteConnection["query"], createId: () => string): Executor {
  const orm = drizzle(
    async (statement, parameters, method) => {
      const rows = await query(statement, parameters);
      // For "get", Drizzle expects one row or undefined, although its type omits undefined.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    },
    // The proxy driver applies both `schema` and `casing` only if it is given a batch callback.
    () => Promise.reject(new Error("batch() is not supported; use transaction()")),
    { schema: relationalSchema, casing: "snake_case" },
  );
  return Object.assign(orm, { createId });
}
