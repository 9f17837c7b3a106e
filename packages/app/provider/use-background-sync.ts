import { CancelledError, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { useServices } from "./services";
import { useAppStateChange } from "./use-app-state-change";

const MAX_RETRY_COUNT = 3;

class IncompleteSyncError extends Error {}

/**
 * Runs `runSync` at launch, on reconnect and on foreground, and retries it with exponential backoff
 * while it resolves to false. Returns a function that starts it on demand.
 */
export function useBackgroundSync(name: string, runSync: () => Promise<boolean>) {
  const queryClient = useQueryClient();
  const { connectivity, crashReporter } = useServices();

  const cancelRetries = useCallback(
    () => queryClient.cancelQueries({ queryKey: ["sync", name] }, { revert: false }),
    [queryClient, name],
  );

  const startSync = useCallback(async () => {
    // Otherwise this call would join a run in progress, which may have read its work already.
    await cancelRetries();
    try {
      await queryClient.query({
        queryKey: ["sync", name],
        queryFn: async () => {
          if (!(await runSync())) throw new IncompleteSyncError(`Sync "${name}" is incomplete`);
          return null;
        },
        staleTime: 0,
        retry: MAX_RETRY_COUNT,
      });
    } catch (error) {
      const isExpected = error instanceof IncompleteSyncError || error instanceof CancelledError;
      if (!isExpected) crashReporter.captureError(error);
    }
  }, [queryClient, name, runSync, cancelRetries, crashReporter]);

  useEffect(() => {
    void startSync();
    const removeReconnectListener = connectivity.addReconnectListener(startSync);
    return () => {
      removeReconnectListener();
      void cancelRetries();
    };
  }, [connectivity, startSync, cancelRetries]);

  useAppStateChange((state) => {
    if (state === "active") void startSync();
  });

  return startSync;
}
