import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A day with no time zone, as YYYY-MM-DD. Timestamps, in contrast, are epoch milliseconds. */
export type CalendarDate = string;

/** Returns the date of `timestamp` in the phone's time zone. */
export function toCalendarDate(timestamp: number): CalendarDate {
  return formatISO(timestamp, { representation: "date" });
}

/** Returns the timestamp at which `date` starts in the phone's time zone. */
export function fromCalendarDate(date: CalendarDate): number {
  return parseISO(date).getTime();
}

/** Moves `timestamp` to `date`, keeping its time of day. The result is never after `now`. */
export function moveToCalendarDate(timestamp: number, date: CalendarDate, now: number): number {
  const day = parseISO(date);
  const movedTimestamp = new Date(timestamp).setFullYear(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
  );
  return Math.min(movedTimestamp, now);
}
