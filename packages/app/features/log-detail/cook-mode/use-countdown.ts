import { useAppStateChange } from "@dabba/app/provider/use-app-state-change";
import { getRemainingMs, getTimerStatus, type StepTimer } from "@dabba/domain/timers/step-timer";
import { millisecondsInSecond } from "date-fns/constants";
import { useEffect, useReducer } from "react";

/** Re-renders the caller, and nothing above it, whenever a running timer's second changes. */
export function useCountdown(timer: StepTimer) {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const now = Date.now();
  const status = getTimerStatus(timer, now);
  const remainingMs = getRemainingMs(timer, now);

  // No dependency list: each render schedules the next one.
  useEffect(() => {
    if (status !== "running") return;
    const timeout = setTimeout(
      forceRender,
      remainingMs % millisecondsInSecond || millisecondsInSecond,
    );
    return () => clearTimeout(timeout);
  });

  useAppStateChange(forceRender);

  return { status, remainingMs };
}
