import { isSameDay } from "date-fns/isSameDay";
import { formatRelativeDate, formatTime } from "./format-date";

/** "today", "yesterday" or "8 Jan", for use inside a sentence. */
function formatInlineDate(timestamp: number, now: number): string {
  return formatRelativeDate(timestamp, now).replace(/^[A-Z]/, (letter) => letter.toLowerCase());
}

/** "started 6:40 pm" on the same day, else "started yesterday" or "started 8 Jan". */
export function formatCookStart(cookedAt: number, now: number): string {
  const startText = isSameDay(cookedAt, now)
    ? formatTime(cookedAt)
    : formatInlineDate(cookedAt, now);
  return `started ${startText}`;
}

/** "Cooked today", "Cooked 8 Jan" or "Not cooked yet". */
export function formatLastCooked(cookedAt: number | null, now: number): string {
  return cookedAt === null ? "Not cooked yet" : `Cooked ${formatInlineDate(cookedAt, now)}`;
}
