import { splitIntoBatches } from "@dabba/domain/backup/batches";
import type { SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Executor } from "./client";

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const STATEMENT_ROW_COUNT = 500;

/** Inserts any number of `rows`, including none, which Drizzle's `values` rejects. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Executor,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
) {
  for (const batch of splitIntoBatches(rows, STATEMENT_ROW_COUNT)) {
    await transaction.insert(table).values(batch);
  }
}
