import { formatCookStart, formatLastCooked } from "./format-cook-date";

const now = Date.parse("2027-01-10T20:00");

test.each([
  ["2027-01-10T18:40", "started 6:40 pm"],
  ["2027-01-09T23:50", "started yesterday"],
  ["2027-01-08T18:40", "started 8 Jan"],
])("formats a cook started at %s as %s", (cookedAt, expected) => {
  expect(formatCookStart(Date.parse(cookedAt), now)).toBe(expected);
});

test.each([
  ["2027-01-10T00:00", "Cooked today"],
  ["2026-12-27T19:00", "Cooked 27 Dec 2026"],
])("formats a last cook at %s as %s", (cookedAt, expected) => {
  expect(formatLastCooked(Date.parse(cookedAt), now)).toBe(expected);
});

test("formats a missing last cook", () => {
  expect(formatLastCooked(null, now)).toBe("Not cooked yet");
});
