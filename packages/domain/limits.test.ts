import { canCreateLog, canCreateVersion } from "./limits";

test.each([
  [false, 9, true],
  [false, 10, false],
  [false, 25, false],
  [true, 25, true],
])("with isPro %s and %i logs, canCreateLog is %s", (isPro, logCount, expected) => {
  expect(canCreateLog({ isPro, logCount })).toBe(expected);
});

test.each([
  [false, 2, true],
  [false, 3, false],
  [true, 3, true],
])("with isPro %s and %i versions, canCreateVersion is %s", (isPro, versionCount, expected) => {
  expect(canCreateVersion({ isPro, versionCount })).toBe(expected);
});
