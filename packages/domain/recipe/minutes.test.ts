import { buildStep } from "../test/builders";
import { calculateTotalMinutes, formatMinutes } from "./minutes";

test("sums the steps that have minutes", () => {
  expect(calculateTotalMinutes([2, null, 40].map((minutes) => buildStep({ minutes })))).toBe(42);
});

test.each([
  [42, "42 min"],
  [60, "1 h"],
  [135, "2 h 15 min"],
])("formats %i minutes as %s", (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
