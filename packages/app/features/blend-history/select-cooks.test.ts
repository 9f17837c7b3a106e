import { listRatedAxes, replacePairSide, selectCookPair, selectTrendPage } from "./select-cooks";
import { buildCooks } from "./test/build-cooks";

it("lists the axes that any cook has rated, in alphabetical order", () => {
  const cooks = buildCooks([{ ratings: { aroma: 1 } }, {}, { ratings: { heat: 2 } }]);
  expect(listRatedAxes(cooks)).toEqual(["aroma", "heat"]);
});

it.each([
  [1, 0, { pageCount: 1, firstNumber: 1, lastNumber: 1 }],
  [300, 0, { pageCount: 15, firstNumber: 281, lastNumber: 300 }],
  [300, 14, { firstNumber: 1, lastNumber: 20 }],
  [21, 1, { firstNumber: 1, lastNumber: 20 }],
  [20, 1, { pageIndex: 0, pageCount: 1 }],
])("selects from %i cooks at page index %i", (length, pageIndex, expectedPage) => {
  expect(selectTrendPage(buildCooks({ length }), pageIndex)).toMatchObject(expectedPage);
});

describe("cook pair", () => {
  const cooks = buildCooks({ length: 3 });
  const latestPair = { base: { id: "cook-2" }, target: { id: "cook-3" } };

  it("defaults to the latest two cooks", () => {
    expect(selectCookPair(cooks, null)).toMatchObject(latestPair);
  });

  it("reverts to the default if a selected cook was deleted", () => {
    expect(selectCookPair(cooks, { base: "cook-1", target: "deleted" })).toMatchObject(latestPair);
  });

  it("is null for a single cook", () => {
    expect(selectCookPair(cooks.slice(0, 1), null)).toBeNull();
  });

  it("swaps the sides instead of comparing a cook with itself", () => {
    expect(replacePairSide(latestPair, "base", "cook-3")).toEqual({
      base: "cook-3",
      target: "cook-2",
    });
  });
});
