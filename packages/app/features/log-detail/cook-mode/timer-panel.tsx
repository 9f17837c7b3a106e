import { formatCountdown } from "@dabba/domain/timers/format-countdown";
import {
  addTimerMinute,
  pauseTimer,
  resumeTimer,
  type StepTimer,
  startTimer,
} from "@dabba/domain/timers/step-timer";
import { Button } from "@dabba/ui/elements/button";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { ProgressBar } from "@dabba/ui/elements/progress-bar";
import { Text } from "@dabba/ui/elements/text";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import Check from "lucide-react-native/icons/check";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ComponentProps, PropsWithChildren } from "react";
import { View } from "react-native";
import { match } from "ts-pattern";
import { useCountdown } from "./use-countdown";

const STATUS_CAPTIONS = { running: undefined, paused: "Paused", expired: "Time's up" };

interface TimerPanelProps {
  stepIndex: number;
  minutes: number;
  /** Undefined until the timer is started. */
  timer: StepTimer | undefined;
  onChange: (timer: StepTimer | null) => void;
}

export function TimerPanel({ stepIndex, minutes, timer, onChange }: TimerPanelProps) {
  if (timer) return <StartedTimer timer={timer} onChange={onChange} />;
  return (
    <TimerLayout
      remainingMs={minutesToMilliseconds(minutes)}
      durationMs={minutesToMilliseconds(minutes)}
    >
      <TimerButton
        icon={Play}
        label="Start timer"
        onPress={() => onChange(startTimer(stepIndex, minutes, Date.now()))}
      />
    </TimerLayout>
  );
}

function StartedTimer({
  timer,
  onChange,
}: Pick<TimerPanelProps, "onChange"> & { timer: StepTimer }) {
  const { status, remainingMs } = useCountdown(timer);
  const updateTimer = (update: typeof pauseTimer) => onChange(update(timer, Date.now()));
  const mainButtonProps = match(status)
    .with("running", () => ({
      icon: Pause,
      label: "Pause timer",
      onPress: () => updateTimer(pauseTimer),
    }))
    .with("paused", () => ({
      icon: Play,
      label: "Resume timer",
      onPress: () => updateTimer(resumeTimer),
    }))
    .with("expired", () => ({ icon: Check, label: "Dismiss timer", onPress: () => onChange(null) }))
    .exhaustive();

  return (
    <TimerLayout
      remainingMs={remainingMs}
      durationMs={timer.durationMs}
      caption={STATUS_CAPTIONS[status]}
    >
      {status === "paused" ? (
        <TimerButton icon={RotateCcw} label="Reset timer" onPress={() => onChange(null)} />
      ) : (
        <Button
          label="+1 min"
          isRepeatable
          size="small"
          accessibilityHint="Adds a minute to the timer"
          variant="ghost"
          className="rounded-full bg-card px-2.5"
          onPress={() => updateTimer(addTimerMinute)}
        />
      )}
      <TimerButton {...mainButtonProps} />
    </TimerLayout>
  );
}

function TimerLayout({
  remainingMs,
  durationMs,
  caption,
  children,
}: PropsWithChildren<{ remainingMs: number; durationMs: number; caption?: string }>) {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text
          role="timer"
          variant="title"
          className="grow text-5xl text-primary-foreground"
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {formatCountdown(remainingMs)}
        </Text>
        <View className="flex-row gap-2">{children}</View>
      </View>
      <View className="min-h-[20px] flex-row items-center gap-3">
        {caption ? (
          <Text className="font-semibold text-primary-foreground text-sm">{caption}</Text>
        ) : null}
        <ProgressBar
          label="Time passed"
          value={durationMs - remainingMs}
          max={durationMs}
          className="flex-1 bg-input"
          indicatorClassName="bg-accent"
        />
      </View>
    </>
  );
}

function TimerButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton iconClassName="text-primary" {...props} />;
}
