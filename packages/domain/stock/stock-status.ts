import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { type CalendarDate, fromCalendarDate } from "../dates/calendar-date";
import type { SpiceStock } from "../model/stock";

/** Most urgent first. */
const STOCK_STATUSES = ["out-of-stock", "aged", "ready"] as const;

type StockStatus = (typeof STOCK_STATUSES)[number];

type StockCondition =
  | { status: "aged"; ageDays: number }
  | { status: Exclude<StockStatus, "aged">; ageDays: number | null };

export type StockWithStatus = SpiceStock & StockCondition;

/** Counts calendar days in the phone's time zone. The result is never negative. */
export function calculateAgeDays(openedOn: CalendarDate, now: number): number {
  return Math.max(0, differenceInCalendarDays(now, fromCalendarDate(openedOn)));
}

/** Out of stock takes precedence over aged, and a spice without `openedOn` is never aged. */
export function getStockCondition(item: SpiceStock, agedDays: number, now: number): StockCondition {
  const ageDays = item.openedOn === null ? null : calculateAgeDays(item.openedOn, now);
  if (!item.inStock) return { status: "out-of-stock", ageDays };
  if (ageDays !== null && ageDays > agedDays) return { status: "aged", ageDays };
  return { status: "ready", ageDays };
}

/** Adds each spice's status and age, and sorts by urgency, then by name. */
export function sortStockByStatus(
  stock: readonly SpiceStock[],
  agedDays: number,
  now: number,
): StockWithStatus[] {
  const collator = new Intl.Collator();
  return stock
    .map((item) => ({ ...item, ...getStockCondition(item, agedDays, now) }))
    .sort(
      (left, right) =>
        STOCK_STATUSES.indexOf(left.status) - STOCK_STATUSES.indexOf(right.status) ||
        collator.compare(left.name, right.name),
    );
}
