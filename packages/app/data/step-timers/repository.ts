import type { Executor } from "@dabba/app/db/database";
import { stepTimers } from "@dabba/app/db/schema/log-records";
import type { StepTimer } from "@dabba/domain/timers/step-timer";
import { and, eq, getTableColumns } from "drizzle-orm";

export function listStepTimers(executor: Executor, logId: string): Promise<StepTimer[]> {
  const { logId: logIdColumn, ...timerColumns } = getTableColumns(stepTimers);
  return executor
    .select(timerColumns)
    .from(stepTimers)
    .where(eq(logIdColumn, logId))
    .orderBy(stepTimers.stepIndex);
}

export async function saveStepTimer(executor: Executor, logId: string, timer: StepTimer) {
  await executor
    .insert(stepTimers)
    .values({ logId, ...timer })
    .onConflictDoUpdate({ target: [stepTimers.logId, stepTimers.stepIndex], set: timer });
}

export async function deleteStepTimer(executor: Executor, logId: string, stepIndex: number) {
  await executor
    .delete(stepTimers)
    .where(and(eq(stepTimers.logId, logId), eq(stepTimers.stepIndex, stepIndex)));
}
