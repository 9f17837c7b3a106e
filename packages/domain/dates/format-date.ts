import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** "8 Jan 2027". */
export function formatFullDate(timestamp: number): string {
  return format(timestamp, "d MMM yyyy");
}

/** "8 Jan". */
export function formatDayAndMonth(timestamp: number): string {
  return format(timestamp, "d MMM");
}

/** "8 Jan", with the year if it differs from the year of `now`. */
export function formatShortDate(timestamp: number, now: number): string {
  return isSameYear(timestamp, now) ? formatDayAndMonth(timestamp) : formatFullDate(timestamp);
}

/** "Fri 8 Jan", with the year if it differs from the year of `now`. */
export function formatWeekdayDate(timestamp: number, now: number): string {
  return `${format(timestamp, "EEE")} ${formatShortDate(timestamp, now)}`;
}

/** "Today", "Yesterday", or the result of `formatOtherDate`. */
export function formatRelativeDate(
  timestamp: number,
  now: number,
  formatOtherDate = formatShortDate,
): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return formatOtherDate(timestamp, now);
}

/** "January 2027". */
export function formatMonth(timestamp: number): string {
  return format(timestamp, "MMMM yyyy");
}

/** "6:40 pm". */
export function formatTime(timestamp: number): string {
  return format(timestamp, "h:mm aaa");
}
