import { defineNotebookQuery, useNotebookQuery } from "@dabba/app/data/notebook-queries";
import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import type { StepTimer } from "@dabba/domain/timers/step-timer";
import { deleteStepTimer, listStepTimers, saveStepTimer } from "./repository";

interface TimerChange {
  stepIndex: number;
  /** Null deletes the step's timer. */
  timer: StepTimer | null;
}

export const defineTimersQuery = (logId: string) =>
  defineNotebookQuery(["step-timers", logId], (database) => listStepTimers(database, logId));

export function useStepTimers(logId: string) {
  return useNotebookQuery(defineTimersQuery(logId));
}

/** `onStored` runs after every successful write, even if the caller has unmounted. */
export function useChangeStepTimer(logId: string, onStored: (change: TimerChange) => void) {
  const { queryKey } = defineTimersQuery(logId);
  return useDatabaseMutation<TimerChange, void, StepTimer[]>({
    affectedKey: queryKey,
    errorMessage: "Couldn't save the timer.",
    async write(database, change) {
      if (change.timer) await saveStepTimer(database, logId, change.timer);
      else await deleteStepTimer(database, logId, change.stepIndex);
      onStored(change);
    },
    optimistic: {
      queryKey,
      update: (timers, { stepIndex, timer }) =>
        timers.filter((other) => other.stepIndex !== stepIndex).concat(timer ?? []),
    },
  });
}
