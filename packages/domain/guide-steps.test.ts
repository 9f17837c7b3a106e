import { HINT_IDS, listRemainingHintIds } from "./guide-steps";

test.each([
  ["create", ["create", "cook", "rate", "improve"]],
  ["rate", ["rate", "improve"]],
  ["done", []],
])("completes the steps before %s", (step, expectedIds) => {
  expect(listRemainingHintIds(HINT_IDS, step)).toEqual(expectedIds);
});

test("does not restore a dismissed hint", () => {
  expect(listRemainingHintIds(["create", "improve"], "cook")).toEqual(["improve"]);
});
