import { FEEDBACK_CATEGORIES, FEEDBACK_STATUSES } from "@dabba/domain/model/feedback";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const feedbackItems = sqliteTable("feedback_items", {
  id: text().primaryKey(),
  category: text({ enum: FEEDBACK_CATEGORIES }).notNull(),
  text: text().notNull(),
  appVersion: text(),
  status: text({ enum: FEEDBACK_STATUSES }).notNull(),
  createdAt: integer().notNull(),
});
