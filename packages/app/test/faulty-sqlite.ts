import type { SqliteConnection } from "@dabba/app/db/sqlite-connection";
import { openTestSqlite } from "./database";

/** Wraps a connection so that a test can make chosen statements reject without running. */
export function createFaultySqlite(connection = openTestSqlite()) {
  let shouldFail = (_statement: string) => false;

  function injectFault(statement: string) {
    if (shouldFail(statement)) throw new Error("database or disk is full");
  }

  const faultyConnection: SqliteConnection = {
    async execute(script) {
      injectFault(script);
      await connection.execute(script);
    },
    async query(statement, parameters) {
      injectFault(statement);
      return connection.query(statement, parameters);
    },
  };

  return {
    ...faultyConnection,
    /** Fails one statement, counted from 0 starting with the next. BEGIN and COMMIT count. */
    failStatementAt(failingIndex: number) {
      let index = 0;
      shouldFail = () => index++ === failingIndex;
    },
    /** Fails every statement that matches `pattern`, by default every write, until `clearFault`. */
    failStatements(pattern = /^(insert|update|delete)/) {
      shouldFail = (statement) => pattern.test(statement);
    },
    clearFault() {
      shouldFail = () => false;
    },
  };
}
