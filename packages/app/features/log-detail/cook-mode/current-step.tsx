import type { CookLog } from "@dabba/app/data/logs/detail-repository";
import { useChangeStepTimer, useStepTimers } from "@dabba/app/data/step-timers/queries";
import { useTimerNotifications } from "@dabba/app/data/step-timers/use-timer-notifications";
import { memo } from "react";
import { StepCard } from "./step-card";
import { TimerPanel } from "./timer-panel";
import { TimerPermissionNotice } from "./timer-permission-notice";

interface CurrentStepProps {
  log: CookLog;
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
}

/** Renders nothing for a recipe without steps. */
export const CurrentStep = memo(function CurrentStep({
  log,
  stepIndex,
  onSelectStep,
}: CurrentStepProps) {
  const timers = useStepTimers(log.id).data;
  const { deniedPermission, scheduleNotifications, cancelNotification } =
    useTimerNotifications(log);
  const { mutate: changeTimer } = useChangeStepTimer(log.id, (change) =>
    change.timer?.endsAt ? scheduleNotifications() : cancelNotification(change.stepIndex),
  );
  const { steps } = log.snapshot;
  const step = steps[stepIndex];
  if (!step) return null;

  return (
    <>
      <StepCard
        text={step.text}
        stepIndex={stepIndex}
        stepCount={steps.length}
        onSelectStep={onSelectStep}
      >
        {timers && step.minutes ? (
          <TimerPanel
            stepIndex={stepIndex}
            minutes={step.minutes}
            timer={timers.find((timer) => timer.stepIndex === stepIndex)}
            onChange={(timer) => changeTimer({ stepIndex, timer })}
          />
        ) : null}
      </StepCard>
      {deniedPermission && timers?.length ? (
        <TimerPermissionNotice permission={deniedPermission} onReturn={scheduleNotifications} />
      ) : null}
    </>
  );
});
