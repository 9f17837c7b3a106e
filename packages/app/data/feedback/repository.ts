import type { Database } from "@dabba/app/db/database";
import { feedbackItems } from "@dabba/app/db/schema/feedback";
import type { FeedbackContent, FeedbackItem, FeedbackStatus } from "@dabba/domain/model/feedback";
import { and, desc, eq, sql } from "drizzle-orm";

/** Newest first. */
export function listFeedback(database: Database): Promise<FeedbackItem[]> {
  return database.select().from(feedbackItems).orderBy(desc(sql`rowid`));
}

/** Oldest first. */
export function listQueuedFeedback(database: Database): Promise<FeedbackItem[]> {
  return database
    .select()
    .from(feedbackItems)
    .where(eq(feedbackItems.status, "queued"))
    .orderBy(sql`rowid`);
}

/**
 * Queues a report, replacing the failed item `replacedId` if given. The report always gets a new
 * id, because the id is its idempotency key.
 */
export function enqueueFeedback(
  database: Database,
  content: FeedbackContent,
  replacedId?: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (replacedId) {
      await transaction
        .delete(feedbackItems)
        .where(and(eq(feedbackItems.id, replacedId), eq(feedbackItems.status, "failed")));
    }
    await transaction
      .insert(feedbackItems)
      .values({ ...content, id: transaction.createId(), status: "queued", createdAt: Date.now() });
  });
}

export async function setFeedbackStatus(
  database: Database,
  id: string,
  status: FeedbackStatus,
): Promise<void> {
  await database.update(feedbackItems).set({ status }).where(eq(feedbackItems.id, id));
}
