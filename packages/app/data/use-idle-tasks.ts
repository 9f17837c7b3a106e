import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { NOTEBOOK_KEY } from "./notebook-queries";

/**
 * Runs the `tasks` of the first render in order, each in an idle period of its own in which no
 * screen is waiting for a read. Unmounting cancels the remaining ones.
 */
export function useIdleTasks(tasks: (() => unknown)[]): void {
  const queryClient = useQueryClient();
  const [pendingTasks] = useState(() => [...tasks]);

  useEffect(() => {
    let callbackId = requestIdleCallback(function runNextTask() {
      if (queryClient.isFetching({ queryKey: NOTEBOOK_KEY }) === 0) pendingTasks.shift()?.();
      if (pendingTasks.length > 0) callbackId = requestIdleCallback(runNextTask);
    });
    return () => cancelIdleCallback(callbackId);
  }, [queryClient, pendingTasks]);
}
