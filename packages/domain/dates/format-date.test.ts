import {
  formatFullDate,
  formatMonth,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  formatWeekdayDate,
} from "./format-date";

const now = Date.parse("2027-01-10T00:30");

test.each([
  ["2027-01-08T18:40", "8 Jan", formatShortDate],
  ["2026-12-27T18:40", "27 Dec 2026", formatShortDate],
  ["2027-01-08T18:40", "Fri 8 Jan", formatWeekdayDate],
  ["2027-01-08T18:40", "8 Jan 2027", formatFullDate],
  ["2027-01-08T18:40", "January 2027", formatMonth],
  ["2027-01-08T18:40", "6:40 pm", formatTime],
  ["2027-01-10T00:00", "Today", formatRelativeDate],
  ["2027-01-09T23:59", "Yesterday", formatRelativeDate],
  ["2027-01-08T23:59", "8 Jan", formatRelativeDate],
])("formats %s as %j", (time, expected, formatTimestamp) => {
  expect(formatTimestamp(Date.parse(time), now)).toBe(expected);
});
