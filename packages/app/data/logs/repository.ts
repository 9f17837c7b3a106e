import { checkLogLimit } from "@dabba/app/data/limits/repository";
import type { Database, Executor } from "@dabba/app/db/database";
import { RecordNotFoundError } from "@dabba/app/db/errors";
import { insertRows } from "@dabba/app/db/insert-rows";
import { logAdjustments, logPhotos, ratings, stepTimers } from "@dabba/app/db/schema/log-records";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import {
  type ComparisonResult,
  MAX_NOTE_LENGTH,
  type RatingAxis,
  type RatingValue,
} from "@dabba/domain/model/cook-log";
import { countCharacters } from "@dabba/domain/model/text";
import { getNameKey } from "@dabba/domain/name-key";
import { and, eq, type SQL } from "drizzle-orm";
import { type CookRequest, findCookPlan } from "./cook-plan";
import { selectComparison } from "./log-order";
import { buildCookLogRow } from "./log-row";

interface RatingInput {
  axis: RatingAxis;
  /** Null clears the rating. */
  value: RatingValue | null;
}

/** What deleted logs leave outside the database: scheduled notifications and photo files. */
export interface DeletedLogs {
  logIds: string[];
  photoPaths: string[];
}

/**
 * Creates a log in the cooking state with a snapshot of the version, subject to the free limit, and
 * returns its id. A repeated call with the same `logId` creates nothing.
 */
export function startCook(
  database: Database,
  request: CookRequest,
  logId = database.createId(),
): Promise<string> {
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(cookLogs, eq(cookLogs.id, logId))) > 0) return logId;
    await checkLogLimit(transaction);
    const { versionId } = request;
    const plan = await findCookPlan(transaction, request);
    if (!plan) throw new RecordNotFoundError("blend_versions", versionId);

    await transaction.insert(cookLogs).values(
      buildCookLogRow(
        {
          id: logId,
          blendId: plan.blendId,
          versionId,
          cookedAt: Date.now(),
          status: "cooking",
          note: "",
          snapshot: plan.snapshot,
        },
        plan.adjustments,
      ),
    );
    const adjustmentRows = plan.adjustments.map((adjustment, sort) => ({
      logId,
      sort,
      adjustment: { ...adjustment, id: transaction.createId() },
    }));
    await insertRows(transaction, logAdjustments, adjustmentRows);
    return logId;
  });
}

export async function setRating(executor: Executor, logId: string, { axis, value }: RatingInput) {
  if (value === null) {
    await executor.delete(ratings).where(and(eq(ratings.logId, logId), eq(ratings.axis, axis)));
    return;
  }
  await executor
    .insert(ratings)
    .values({ logId, axis, value })
    .onConflictDoUpdate({ target: [ratings.logId, ratings.axis], set: { value } });
}

export async function setNote(executor: Executor, logId: string, note: string) {
  const length = countCharacters(note);
  if (length > MAX_NOTE_LENGTH) {
    throw new RangeError(`note has ${length} characters; the maximum is ${MAX_NOTE_LENGTH}`);
  }
  await executor
    .update(cookLogs)
    .set({ note, noteSearchKey: getNameKey(note) })
    .where(eq(cookLogs.id, logId));
}

/** A future time becomes now: moving last night's log to today keeps its time of day. */
export async function setCookedAt(executor: Executor, logId: string, cookedAt: number) {
  await executor
    .update(cookLogs)
    .set({ cookedAt: Math.min(cookedAt, Date.now()) })
    .where(eq(cookLogs.id, logId));
}

/** Stores the result together with the id of the log that is currently the previous one. */
export async function setComparisonResult(
  executor: Executor,
  logId: string,
  comparisonResult: ComparisonResult | null,
) {
  const comparedLogId = comparisonResult && selectComparison(executor).previousLogId;
  await executor
    .update(cookLogs)
    .set({ comparisonResult, comparedLogId })
    .where(eq(cookLogs.id, logId));
}

/** Marks a log finished and deletes its timers. */
export function finishLog(database: Database, logId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.update(cookLogs).set({ status: "finished" }).where(eq(cookLogs.id, logId));
    await transaction.delete(stepTimers).where(eq(stepTimers.logId, logId));
  });
}

/** Undoes `finishLog`. The checklist and step position were kept; the timers were not. */
export async function reopenLog(executor: Executor, logId: string): Promise<void> {
  await executor.update(cookLogs).set({ status: "cooking" }).where(eq(cookLogs.id, logId));
}

export function deleteLog(database: Database, logId: string): Promise<DeletedLogs> {
  return database.transaction((transaction) => deleteLogs(transaction, eq(cookLogs.id, logId)));
}

/** Deletes the logs that match `where`. Foreign keys delete their rows and clear references. */
export async function deleteLogs(transaction: Executor, where: SQL): Promise<DeletedLogs> {
  const photos = await transaction
    .select({ path: logPhotos.path })
    .from(logPhotos)
    .innerJoin(cookLogs, eq(cookLogs.id, logPhotos.logId))
    .where(where);
  const logs = await transaction.delete(cookLogs).where(where).returning({ id: cookLogs.id });
  return { logIds: logs.map((log) => log.id), photoPaths: photos.map((photo) => photo.path) };
}
