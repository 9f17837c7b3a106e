import { pgEnum, pgTable, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";

export const feedbackCategory = pgEnum("feedback_category", ["request", "bug"]);

export const feedback = pgTable(
  "feedback",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    installId: uuid("install_id").notNull(),
    idempotencyKey: text("idempotency_key"),
    category: feedbackCategory("category").notNull(),
    text: text("text").notNull(),
    appVersion: text("app_version"),
    createdAt: timestamp("created_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [unique().on(table.installId, table.idempotencyKey)],
);

export type Feedback = typeof feedback.$inferSelect;
