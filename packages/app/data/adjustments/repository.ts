import { findLogContent } from "@dabba/app/data/logs/detail-repository";
import { getSpiceSearchKey } from "@dabba/app/data/logs/log-row";
import type { Database } from "@dabba/app/db/database";
import { RecordNotFoundError } from "@dabba/app/db/errors";
import { insertRows } from "@dabba/app/db/insert-rows";
import { logAdjustments } from "@dabba/app/db/schema/log-records";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import type { LogAdjustment } from "@dabba/domain/model/cook-log";
import { logAdjustmentSchema } from "@dabba/domain/schemas/cook-log";
import { eq } from "drizzle-orm";

type WithOptionalId<Union> = Union extends unknown ? Omit<Union, "id"> & { id?: string } : never;

/** `id` is needed only to change an added line, which has no `lineIndex` to identify it. */
export type AdjustmentInput = WithOptionalId<LogAdjustment>;

/** Stores an adjustment, replacing an earlier one of the same line. The snapshot never changes. */
export async function saveAdjustment(database: Database, logId: string, input: AdjustmentInput) {
  const adjustment = logAdjustmentSchema.parse({ ...input, id: input.id ?? database.createId() });
  const isReplaced = (other: LogAdjustment) => getLineKey(other) === getLineKey(adjustment);

  await updateAdjustments(database, logId, (adjustments) =>
    adjustments.some(isReplaced)
      ? adjustments.map((other) => (isReplaced(other) ? adjustment : other))
      : [...adjustments, adjustment],
  );
}

/** Undoes an adjustment, so that its line is as planned again. */
export function deleteAdjustment(database: Database, logId: string, adjustmentId: string) {
  return updateAdjustments(database, logId, (adjustments) =>
    adjustments.filter(({ id }) => id !== adjustmentId),
  );
}

function getLineKey(adjustment: LogAdjustment): string {
  if (adjustment.target === "salt") return adjustment.target;
  return `${adjustment.target}:${adjustment.lineIndex ?? `added:${adjustment.id}`}`;
}

function updateAdjustments(
  database: Database,
  logId: string,
  update: (adjustments: LogAdjustment[]) => LogAdjustment[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const log = await findLogContent(transaction, logId);
    if (!log) throw new RecordNotFoundError("cook_logs", logId);
    const adjustments = update(log.adjustments);
    const rows = adjustments.map((adjustment, sort) => ({ logId, sort, adjustment }));

    await transaction.delete(logAdjustments).where(eq(logAdjustments.logId, logId));
    await insertRows(transaction, logAdjustments, rows);
    await transaction
      .update(cookLogs)
      .set({ spiceSearchKey: getSpiceSearchKey(log.snapshot, adjustments) })
      .where(eq(cookLogs.id, logId));
  });
}
