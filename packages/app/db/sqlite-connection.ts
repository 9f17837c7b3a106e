type SqliteValue = string | number | null;

/** One open SQLite connection. The entry point supplies it, so tests can run on `node:sqlite`. */
export interface SqliteConnection {
  /** Runs a script of one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /**
   * Runs one statement and returns its rows, each as an array of column values. Calls must not
   * overlap, because those with the same `statement` share a cursor.
   */
  query(statement: string, parameters: SqliteValue[]): Promise<unknown[][]>;
}
