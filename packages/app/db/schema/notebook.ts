import { COMPARISON_RESULTS, COOK_STATUSES } from "@dabba/domain/model/cook-log";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import {
  type AnySQLiteColumn,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

// These three tables refer to each other, so they share a module.

export const blends = sqliteTable(
  "blends",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** `getNameKey(name)`. */
    nameKey: text().notNull(),
    archived: integer({ mode: "boolean" }).notNull().default(false),
    bestLogId: text().references((): AnySQLiteColumn => cookLogs.id, { onDelete: "set null" }),
    createdAt: integer().notNull(),
  },
  (table) => [index("blends_best_log").on(table.bestLogId)],
);

/** A version is locked while a log refers to it, so the lock is derived and not stored. */
export const blendVersions = sqliteTable(
  "blend_versions",
  {
    id: text().primaryKey(),
    blendId: text()
      .notNull()
      .references(() => blends.id, { onDelete: "cascade" }),
    number: integer().notNull(),
    baseServings: integer().notNull(),
    saltPercent: text().notNull(),
    parentLogId: text().references((): AnySQLiteColumn => cookLogs.id, { onDelete: "set null" }),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex("blend_versions_number").on(table.blendId, table.number),
    index("blend_versions_parent_log").on(table.parentLogId),
  ],
);

export const cookLogs = sqliteTable(
  "cook_logs",
  {
    /** Insertion order, assigned by SQLite. It orders logs with an equal `cookedAt`. */
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    blendId: text()
      .notNull()
      .references(() => blends.id, { onDelete: "cascade" }),
    versionId: text()
      .notNull()
      .references(() => blendVersions.id),
    cookedAt: integer().notNull(),
    status: text({ enum: COOK_STATUSES }).notNull(),
    servings: integer().notNull(),
    saltGrams: text().notNull(),
    /** Valid only while `comparedLogId` is the previous log. */
    comparisonResult: text({ enum: COMPARISON_RESULTS }),
    comparedLogId: text().references((): AnySQLiteColumn => cookLogs.id, { onDelete: "set null" }),
    note: text().notNull(),
    /** `getNameKey(note)`. */
    noteSearchKey: text().notNull(),
    /** `getSpiceSearchKey` of the snapshot and adjustments. */
    spiceSearchKey: text().notNull(),
    /** Last, because SQLite reads through a large value to reach the columns after it. */
    snapshot: text({ mode: "json" }).$type<ScaledRecipe>().notNull(),
  },
  (table) => [
    // Includes the search keys, so that a search reads only the rows that match.
    index("cook_logs_list").on(
      table.cookedAt,
      table.sequence,
      table.blendId,
      table.noteSearchKey,
      table.spiceSearchKey,
    ),
    index("cook_logs_blend").on(table.blendId, table.cookedAt),
    index("cook_logs_status").on(table.status, table.cookedAt),
    index("cook_logs_version").on(table.versionId),
    index("cook_logs_compared_log").on(table.comparedLogId),
  ],
);
