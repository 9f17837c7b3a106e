import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** At most one row: every insert takes the default `id`. */
export const entitlement = sqliteTable("entitlement", {
  id: integer().primaryKey().default(1),
  installId: text().notNull(),
  isPro: integer({ mode: "boolean" }).notNull().default(false),
  purchaseId: text(),
  restoreCode: text(),
  /** When the server last gave a definite answer about the purchase. */
  lastCheckedAt: integer(),
});
