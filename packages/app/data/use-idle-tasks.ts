import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { NOTEBOOK_KEY } from "./notebook-queries";

/** React Native runs an idle callback as soon as its queue is empty, so polling needs a delay. */
const POLL_DELAY_MS = 50;

/**
 * Runs the `tasks` of the first render in order, each in an idle callback of its own, while no
 * screen is waiting for a read. Unmounting cancels the remaining ones.
 */
export function useIdleTasks(tasks: (() => unknown)[]): void {
  const queryClient = useQueryClient();
  const [pendingTasks] = useState(() => [...tasks]);

  useEffect(() => {
    let isCancelled = false;

    function scheduleNextTask() {
      if (!isCancelled && pendingTasks.length > 0) requestIdleCallback(runNextTask);
    }

    function runNextTask() {
      if (isCancelled) return;
      if (queryClient.isFetching({ queryKey: NOTEBOOK_KEY }) > 0) {
        setTimeout(scheduleNextTask, POLL_DELAY_MS);
        return;
      }
      pendingTasks.shift()?.();
      scheduleNextTask();
    }

    scheduleNextTask();
    return () => {
      isCancelled = true;
    };
  }, [queryClient, pendingTasks]);
}
