import { useCookProgress, useSetStepIndex } from "@dabba/app/data/cook-progress/queries";
import { useStepTimers } from "@dabba/app/data/step-timers/queries";
import { formatCountdown } from "@dabba/domain/timers/format-countdown";
import type { StepTimer } from "@dabba/domain/timers/step-timer";
import { Chip, ChipRow } from "@dabba/ui/elements/chip";
import { Icon } from "@dabba/ui/icons/icon";
import BellRing from "lucide-react-native/icons/bell-ring";
import Pause from "lucide-react-native/icons/pause";
import Timer from "lucide-react-native/icons/timer";
import { match } from "ts-pattern";
import { useCountdown } from "./use-countdown";

interface TimerChipsProps {
  logId: string;
  /** While the step card is shown, the current step's timer has no chip. */
  isStepCardShown: boolean;
  onStepSelected: () => void;
}

/** The timers that the step card does not show. A chip makes its step the current one. */
export function TimerChips({ logId, isStepCardShown, onStepSelected }: TimerChipsProps) {
  const { data: timers = [] } = useStepTimers(logId);
  const { data: progress } = useCookProgress(logId);
  const { mutate: setStepIndex } = useSetStepIndex(logId);
  const otherTimers = timers.filter(
    ({ stepIndex }) => !isStepCardShown || stepIndex !== progress?.stepIndex,
  );
  if (otherTimers.length === 0) return null;

  return (
    <ChipRow label="Timers">
      {otherTimers.map((timer) => (
        <TimerChip
          key={timer.stepIndex}
          timer={timer}
          onPress={() => {
            setStepIndex(timer.stepIndex);
            onStepSelected();
          }}
        />
      ))}
    </ChipRow>
  );
}

function TimerChip({ timer, onPress }: { timer: StepTimer; onPress: () => void }) {
  const { status, remainingMs } = useCountdown(timer);
  const countdown = formatCountdown(remainingMs);
  const { icon, text, className } = match(status)
    .with("running", () => ({ icon: Timer, text: countdown, className: "bg-secondary" }))
    .with("paused", () => ({ icon: Pause, text: `${countdown} paused`, className: "bg-muted" }))
    .with("expired", () => ({ icon: BellRing, text: "Time's up", className: "bg-warning" }))
    .exhaustive();
  return (
    <Chip
      label={`Step ${timer.stepIndex + 1} · ${text}`}
      leading={<Icon as={icon} size={16} />}
      // The minimum width stops the row from shifting as the digits change.
      className={`min-w-[156px] ${className}`}
      onPress={onPress}
    />
  );
}
