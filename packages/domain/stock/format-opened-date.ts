import { type CalendarDate, fromCalendarDate } from "../dates/calendar-date";
import { formatShortDate } from "../dates/format-date";
import { formatCount } from "../format-count";
import { calculateAgeDays } from "./stock-status";

/** "Opened 3 Jan · 7 days", "Opened today" or "No opened date". */
export function formatOpenedDate(openedOn: CalendarDate | null, now: number): string {
  if (openedOn === null) return "No opened date";
  const ageDays = calculateAgeDays(openedOn, now);
  if (ageDays === 0) return "Opened today";
  const openedAt = fromCalendarDate(openedOn);
  // An age of under a year implies the year.
  const dateText = formatShortDate(openedAt, ageDays < 365 ? openedAt : now);
  return `Opened ${dateText} · ${formatCount(ageDays, "day")}`;
}
