/** Separates the thousands of the leading integer: "1166.5" becomes "1,166.5". */
export function groupThousands(value: number | string): string {
  return String(value).replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** "1 log", "1,200 logs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupThousands(count)} ${count === 1 ? singular : plural}`;
}

/** As `formatCount`, but 0 gives "No logs". */
export function formatCountOrNone(count: number, singular: string): string {
  return count === 0 ? `No ${singular}s` : formatCount(count, singular);
}

/** "1,850 of 2,000". */
export function formatCountOfLimit(count: number, limit: number): string {
  return `${groupThousands(count)} of ${groupThousands(limit)}`;
}
