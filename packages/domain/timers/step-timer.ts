import { millisecondsInMinute } from "date-fns/constants";

/**
 * A countdown for one step. It stores its end time, so it needs no ticks while the app is suspended
 * or closed. Exactly one of `endsAt` and `pausedRemainingMs` is null.
 */
export interface StepTimer {
  stepIndex: number;
  /** The step's time plus any added minutes. */
  durationMs: number;
  endsAt: number | null;
  pausedRemainingMs: number | null;
}

type TimerStatus = "running" | "paused" | "expired";

export function getRemainingMs({ endsAt, pausedRemainingMs }: StepTimer, now: number): number {
  return endsAt === null ? (pausedRemainingMs ?? 0) : Math.max(endsAt - now, 0);
}

export function getTimerStatus(timer: StepTimer, now: number): TimerStatus {
  if (getRemainingMs(timer, now) === 0) return "expired";
  return timer.endsAt === null ? "paused" : "running";
}

export function startTimer(stepIndex: number, minutes: number, now: number): StepTimer {
  const durationMs = minutes * millisecondsInMinute;
  return { stepIndex, durationMs, endsAt: now + durationMs, pausedRemainingMs: null };
}

export function pauseTimer(timer: StepTimer, now: number): StepTimer {
  return { ...timer, endsAt: null, pausedRemainingMs: getRemainingMs(timer, now) };
}

export function resumeTimer(timer: StepTimer, now: number): StepTimer {
  return { ...timer, endsAt: now + getRemainingMs(timer, now), pausedRemainingMs: null };
}

/** A paused timer stays paused, and an expired one runs for a minute from `now`. */
export function addTimerMinute(timer: StepTimer, now: number): StepTimer {
  const durationMs = timer.durationMs + millisecondsInMinute;
  const remainingMs = getRemainingMs(timer, now) + millisecondsInMinute;
  return timer.endsAt === null
    ? { ...timer, durationMs, pausedRemainingMs: remainingMs }
    : { ...timer, durationMs, endsAt: now + remainingMs };
}
