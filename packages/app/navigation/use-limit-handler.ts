import { useEntitlement } from "@dabba/app/data/entitlement/queries";
import { LimitReachedError } from "@dabba/app/data/limits/limit-reached-error";
import { router, useIsFocused } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";

/**
 * Returns an error handler for a mutation that a free limit can refuse. It opens Pro, and calls
 * `retry` if Pro is active when this screen is focused again. It ignores every other error.
 */
export function useLimitHandler(): (error: Error, retry: () => void) => void {
  const isPro = useEntitlement().data?.isPro;
  const isFocused = useIsFocused();
  const retryRef = useRef<(() => void) | null>(null);

  const runPendingRetry = useEffectEvent(() => {
    const retry = retryRef.current;
    retryRef.current = null;
    if (isPro) retry?.();
  });

  useEffect(() => {
    if (isFocused) runPendingRetry();
  }, [isFocused]);

  return useCallback((error, retry) => {
    if (!(error instanceof LimitReachedError)) return;
    retryRef.current = retry;
    router.navigate({ pathname: "/pro", params: { limit: error.limit } });
  }, []);
}
