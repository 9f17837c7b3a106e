import { fromCalendarDate, moveToCalendarDate, toCalendarDate } from "./calendar-date";

const now = Date.parse("2027-01-10T09:00");

test.each(["2027-01-08T00:00", "2027-01-08T23:59"])("returns the local date of %s", (time) => {
  expect(toCalendarDate(Date.parse(time))).toBe("2027-01-08");
});

test("starts a date at local midnight", () => {
  expect(fromCalendarDate("2027-01-08")).toBe(Date.parse("2027-01-08T00:00"));
});

test("keeps the time of day when it moves a timestamp", () => {
  expect(moveToCalendarDate(Date.parse("2026-12-31T18:40"), "2026-06-30", now)).toBe(
    Date.parse("2026-06-30T18:40"),
  );
});

test.each(["2027-01-10", "2027-02-01"])("clamps an evening moved to %s to now", (date) => {
  expect(moveToCalendarDate(Date.parse("2027-01-08T18:40"), date, now)).toBe(now);
});
