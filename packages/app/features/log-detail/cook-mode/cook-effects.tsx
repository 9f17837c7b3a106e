import { useStepTimers } from "@dabba/app/data/step-timers/queries";
import type { StepTimer } from "@dabba/domain/timers/step-timer";
import { playAlertHaptic } from "@dabba/ui/utils/haptics";
import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { useCountdown } from "./use-countdown";

/** Keeps the screen awake and signals each timer that expires, on either tab. Renders no view. */
export function CookEffects({ logId }: { logId: string }) {
  const isFocused = useIsFocused();
  const timers = useStepTimers(logId).data;
  return (
    <>
      {isFocused && <WakeLock />}
      {timers?.map((timer) => (
        <TimerAlarm key={timer.stepIndex} timer={timer} />
      ))}
    </>
  );
}

function WakeLock() {
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function TimerAlarm({ timer }: { timer: StepTimer }) {
  const { status } = useCountdown(timer);
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (previousStatusRef.current === "running" && status === "expired") {
      playAlertHaptic();
      AccessibilityInfo.announceForAccessibility(`Time's up for step ${timer.stepIndex + 1}`);
    }
    previousStatusRef.current = status;
  }, [status, timer.stepIndex]);

  return null;
}
