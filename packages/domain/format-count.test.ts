import { formatCount, formatCountOfLimit } from "./format-count";

test.each([
  [0, "0 logs"],
  [1, "1 log"],
  [1200, "1,200 logs"],
])("formats %i as %s", (count, expected) => {
  expect(formatCount(count, "log")).toBe(expected);
});

test("accepts an irregular plural", () => {
  expect(formatCount(2, "leaf", "leaves")).toBe("2 leaves");
});

test("groups the thousands of a count and its limit", () => {
  expect(formatCountOfLimit(1850, 2000)).toBe("1,850 of 2,000");
});
