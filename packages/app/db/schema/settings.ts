import { APPEARANCES } from "@dabba/domain/model/settings";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** At most one row, created by the first change: every insert takes the default `id`. */
export const settings = sqliteTable("settings", {
  id: integer().primaryKey().default(1),
  guideDone: integer({ mode: "boolean" }).notNull(),
  pendingHintIds: text({ mode: "json" }).$type<string[]>().notNull(),
  agedDays: integer().notNull(),
  appearance: text({ enum: APPEARANCES }).notNull(),
  lastBackupAt: integer(),
});
