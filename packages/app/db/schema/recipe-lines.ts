import { SPICE_PHASES, SPICE_UNITS } from "@dabba/domain/model/recipe";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { blendVersions } from "./notebook";

const lineColumns = {
  id: integer().primaryKey(),
  versionId: text()
    .notNull()
    .references(() => blendVersions.id, { onDelete: "cascade" }),
  sort: integer().notNull(),
};

export const spiceLines = sqliteTable(
  "spice_lines",
  {
    ...lineColumns,
    name: text().notNull(),
    amount: text().notNull(),
    unit: text({ enum: SPICE_UNITS }).notNull(),
    phase: text({ enum: SPICE_PHASES }).notNull(),
    /** Not a foreign key: drafts and backups can hold a deleted id, which then matches by name. */
    stockId: text(),
  },
  (table) => [index("spice_lines_version").on(table.versionId, table.sort)],
);

export const ingredientLines = sqliteTable(
  "ingredient_lines",
  {
    ...lineColumns,
    name: text().notNull(),
    grams: text().notNull(),
    countsForSalt: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [index("ingredient_lines_version").on(table.versionId, table.sort)],
);

export const steps = sqliteTable(
  "steps",
  { ...lineColumns, text: text().notNull(), minutes: integer() },
  (table) => [index("steps_version").on(table.versionId, table.sort)],
);
