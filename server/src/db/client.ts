import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Client, Pool } from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase;

/** Creates the server's pool. It connects on demand, so an outage needs no restart. */
export function createDatabasePool(url: string, timeoutMs: number, logger: Logger) {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: timeoutMs,
    // statement_timeout cancels the work in PostgreSQL; query_timeout covers a silent network.
    statement_timeout: timeoutMs,
    query_timeout: timeoutMs,
  });
  // Without a listener, losing an idle connection would terminate the process.
  pool.on("error", (err) => logger.warn({ err }, "idle database connection failed"));
  return drizzle(pool);
}

/** Runs `task` on one connection with no statement timeout, as migrations and commands need. */
export async function runWithConnection<Result>(
  url: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const reason = cause.message || cause.code;
    throw new Error(
      `PostgreSQL is unreachable at ${client.host}:${client.port} (${reason}); check DATABASE_URL`,
      { cause },
    );
  });
  try {
    return await task(drizzle(client));
  } finally {
    await client.end();
  }
}
