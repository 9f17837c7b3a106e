import { WakeLock } from "@dabba/app/components/wake-lock";
import { useStepTimers } from "@dabba/app/data/step-timers/queries";
import type { StepTimer } from "@dabba/domain/timers/step-timer";
import { playAlertHaptic } from "@dabba/ui/utils/haptics";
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
