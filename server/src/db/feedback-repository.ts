import assert from "node:assert";
import { and, desc, eq, gte, lt, sql } from "drizzle-orm";
import type { Database } from "./client.ts";
import { type Feedback, feedback } from "./schema/feedback.ts";

export interface FeedbackFilter {
  category?: Feedback["category"];
  /** Inclusive lower bound of `createdAt`. */
  from?: Date;
  /** Exclusive upper bound of `createdAt`. */
  before?: Date;
}

export function createFeedbackRepository(database: Database) {
  // Prepared once, so that a request neither builds nor plans the statement.
  const upsertStatement = database
    .insert(feedback)
    .values({
      installId: sql.placeholder("installId"),
      idempotencyKey: sql.placeholder("idempotencyKey"),
      category: sql.placeholder("category"),
      text: sql.placeholder("text"),
      appVersion: sql.placeholder("appVersion"),
    })
    .onConflictDoUpdate({
      target: [feedback.installId, feedback.idempotencyKey],
      set: {
        category: sql`excluded.category`,
        text: sql`excluded.text`,
        appVersion: sql`excluded.app_version`,
      },
    })
    .returning({ id: feedback.id })
    .prepare("upsert_feedback");

  return {
    /** A repeated `idempotencyKey` updates its row, so a report edited before a retry is kept. */
    async saveFeedback(report: Omit<Feedback, "id" | "createdAt">): Promise<{ id: string }> {
      const [row] = await upsertStatement.execute(report);
      assert(row, "feedback upsert returned no row");
      return row;
    },

    listFeedback({ category, from, before }: FeedbackFilter): Promise<Feedback[]> {
      return database
        .select()
        .from(feedback)
        .where(
          and(
            category && eq(feedback.category, category),
            from && gte(feedback.createdAt, from),
            before && lt(feedback.createdAt, before),
          ),
        )
        .orderBy(desc(feedback.createdAt));
    },
  };
}

export type FeedbackRepository = ReturnType<typeof createFeedbackRepository>;
