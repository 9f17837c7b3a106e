import type { SqliteConnection } from "@dabba/app/db/sqlite-connection";
import { useDeveloperOptions } from "./option-store";

const SLOW_READ_MS = 1_500;

class InjectedFaultError extends Error {}

export function isInjectedFault(error: unknown): boolean {
  return (
    error instanceof InjectedFaultError || (error instanceof Error && isInjectedFault(error.cause))
  );
}

/** Wraps `connection` so that its statements follow `databaseReads` and `databaseWrites`. */
export function injectDatabaseFaults(connection: SqliteConnection): SqliteConnection {
  return {
    ...connection,
    async query(statement, parameters) {
      const isRead = statement.startsWith("select");
      // Nothing renders until the settings are read, including the panel that ends the delay.
      if (isRead && !statement.includes('from "settings"')) await delayRead();

      const { databaseReads, databaseWrites } = useDeveloperOptions.getState();
      if (isRead && databaseReads === "failing") throw new InjectedFaultError("disk I/O error");
      if (databaseWrites === "failing" && /^(insert|update|delete)/.test(statement)) {
        throw new InjectedFaultError("database or disk is full");
      }
      return connection.query(statement, parameters);
    },
  };
}

async function delayRead(): Promise<void> {
  const { databaseReads } = useDeveloperOptions.getState();
  if (databaseReads === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
  if (databaseReads !== "stalled") return;

  await new Promise<void>((resolve) => {
    const unsubscribe = useDeveloperOptions.subscribe((options) => {
      if (options.databaseReads === "stalled") return;
      unsubscribe();
      resolve();
    });
  });
}
