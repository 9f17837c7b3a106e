import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const feedbackItems = sqliteTable("feedback_items", {
  id: text().primaryKey(),
  category: text({ enum: ["request", "bug"] }).notNull(),
  text: text().notNull(),
  appVersion: text(),
  status: text({ enum: ["queued", "sent", "failed"] }).notNull(),
  createdAt: integer().notNull(),
});
