import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const spiceStock = sqliteTable("spice_stock", {
  id: text().primaryKey(),
  name: text().notNull(),
  /** `getNameKey(name)`. It is stored because SQLite's NOCASE folds only ASCII. */
  nameKey: text().notNull().unique("spice_stock_name_key"),
  inStock: integer({ mode: "boolean" }).notNull().default(true),
  /** A calendar date, YYYY-MM-DD. */
  openedOn: text(),
  note: text(),
});
