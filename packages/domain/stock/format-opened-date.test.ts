import { formatOpenedDate } from "./format-opened-date";

const NOW = new Date(2027, 0, 10, 18).getTime();

test.each([
  [null, "No opened date"],
  ["2027-01-10", "Opened today"],
  ["2027-01-09", "Opened 9 Jan · 1 day"],
  ["2026-06-24", "Opened 24 Jun · 200 days"],
  ["2026-01-10", "Opened 10 Jan 2026 · 365 days"],
])("formats openedOn %s as %s", (openedOn, expectedText) => {
  expect(formatOpenedDate(openedOn, NOW)).toBe(expectedText);
});
