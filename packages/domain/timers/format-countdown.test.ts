import { formatCountdown } from "./format-countdown";

test.each([
  [0, "0:00"],
  [1, "0:01"],
  [59_001, "1:00"],
  [545_000, "9:05"],
  [3_599_000, "59:59"],
  [3_600_000, "1:00:00"],
  [36_000_000, "10:00:00"],
])("formats %i ms as %s", (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
