import { join } from "node:path";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runWithConnection } from "./client.ts";

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "../../migrations");

/** Applies pending migrations. The advisory lock serializes concurrent deployments. */
export function applyMigrations(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (database) => {
    await database.execute(sql`select pg_advisory_lock(hashtext('dabba_migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
