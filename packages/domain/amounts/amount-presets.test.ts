import { findAdjacentAmount } from "./amount-presets";

test.each([
  ["1", "tsp", 1, "5/4"],
  ["1", "tbsp", -1, "1/2"],
  ["1/3", "tsp", 1, "1/2"],
  ["1/3", "tsp", -1, "1/4"],
  ["0", "piece", 1, "1"],
])("steps from %s %s in direction %i to %s", (amount, unit, direction, expected) => {
  expect(findAdjacentAmount(amount, unit, direction)).toBe(expected);
});

test.each([
  ["1/4", "tsp", -1],
  ["1000", "g", 1],
])("has no valid amount next to %s %s in direction %i", (amount, unit, direction) => {
  expect(findAdjacentAmount(amount, unit, direction)).toBeNull();
});
