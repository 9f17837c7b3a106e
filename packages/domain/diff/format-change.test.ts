import { buildRecipe, buildSpiceLine, buildStep } from "../test/builders";
import { diffRecipes } from "./diff-recipes";
import { formatChangeSummary } from "./format-change";

const spices = [buildSpiceLine({ amount: "3/2" })];

test.each([
  ["Same as last time", {}],
  ["Cumin +½ tsp", { spices }],
  ["Cumin +½ tsp and 2 more", { spices, saltPercent: "2", steps: [buildStep()] }],
])("summarizes a diff as %j", (expected, overrides) => {
  expect(formatChangeSummary(diffRecipes(buildRecipe(), buildRecipe(overrides)))).toBe(expected);
});

test("summarizes a log that has no previous log", () => {
  expect(formatChangeSummary(null)).toBe("First cook of this blend");
});
