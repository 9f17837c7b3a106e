import { type LogAdjustment, RATING_AXES, type RatingValue } from "@dabba/domain/model/cook-log";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { cookLogs } from "./notebook";

const createLogIdColumn = () =>
  text()
    .notNull()
    .references(() => cookLogs.id, { onDelete: "cascade" });

export const ratings = sqliteTable(
  "ratings",
  {
    logId: createLogIdColumn(),
    axis: text({ enum: RATING_AXES }).notNull(),
    value: integer().$type<RatingValue>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.logId, table.axis] })],
);

export const logPhotos = sqliteTable(
  "log_photos",
  {
    /** Insertion order, assigned by SQLite. */
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    logId: createLogIdColumn(),
    /** Relative to the document directory, which iOS moves on update. */
    path: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index("log_photos_log").on(table.logId)],
);

export const logAdjustments = sqliteTable(
  "log_adjustments",
  {
    logId: createLogIdColumn(),
    sort: integer().notNull(),
    adjustment: text({ mode: "json" }).$type<LogAdjustment>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.logId, table.sort] })],
);

export const cookProgress = sqliteTable("cook_progress", {
  logId: createLogIdColumn().primaryKey(),
  checkedLineKeys: text({ mode: "json" }).$type<string[]>().notNull().default([]),
  stepIndex: integer().notNull().default(0),
});

/** A running timer has `endsAt`, and a paused one has `pausedRemainingMs`. */
export const stepTimers = sqliteTable(
  "step_timers",
  {
    logId: createLogIdColumn(),
    stepIndex: integer().notNull(),
    durationMs: integer().notNull(),
    endsAt: integer(),
    pausedRemainingMs: integer(),
  },
  (table) => [primaryKey({ columns: [table.logId, table.stepIndex] })],
);
