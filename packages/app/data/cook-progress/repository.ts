import type { Database, Executor } from "@dabba/app/db/database";
import { cookProgress } from "@dabba/app/db/schema/log-records";
import { eq } from "drizzle-orm";

export interface CookProgress {
  /** The `key` of each checked row of `listAdjustmentRows`. */
  checkedLineKeys: string[];
  stepIndex: number;
}

export async function getCookProgress(executor: Executor, logId: string): Promise<CookProgress> {
  const [progress] = await executor
    .select({ checkedLineKeys: cookProgress.checkedLineKeys, stepIndex: cookProgress.stepIndex })
    .from(cookProgress)
    .where(eq(cookProgress.logId, logId));
  return progress ?? { checkedLineKeys: [], stepIndex: 0 };
}

export function updateCookProgress(
  database: Database,
  logId: string,
  update: (progress: CookProgress) => CookProgress,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const progress = update(await getCookProgress(transaction, logId));
    await transaction
      .insert(cookProgress)
      .values({ logId, ...progress })
      .onConflictDoUpdate({ target: cookProgress.logId, set: progress });
  });
}
