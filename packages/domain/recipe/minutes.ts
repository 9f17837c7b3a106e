import type { Step } from "../model/recipe";

const MINUTES_PER_HOUR = 60;

export function calculateTotalMinutes(steps: readonly Step[]): number {
  return steps.reduce((total, step) => total + (step.minutes ?? 0), 0);
}

/** "42 min", "1 h", "1 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
