import { buildCooks } from "./test/build-cooks";
import { calculateTrendGeometry } from "./trend-geometry";

const plotHeat = (values) =>
  calculateTrendGeometry(buildCooks(values.map((heat) => ({ ratings: { heat } }))), "heat", 340);

function listVersionLabels(versionNumbers) {
  const cooks = buildCooks(versionNumbers.map((versionNumber) => ({ versionNumber })));
  return calculateTrendGeometry(cooks, "heat", 140).versionLabels;
}

it("spaces cooks evenly, with rating 5 at the top", () => {
  expect(plotHeat([1, 3, 5]).linePath).toBe("M30,130L180,70L330,10");
});

it("breaks the line at an unrated cook", () => {
  expect(plotHeat([1, 2, undefined, 4, 5]).linePath).toBe("M30,130L105,100M255,40L330,10");
});

it("marks a rating between two gaps", () => {
  expect(plotHeat([undefined, 4, undefined]).markers).toEqual([{ x: 180, y: 40 }]);
});

it("centres a single cook", () => {
  expect(plotHeat([3]).markers).toEqual([{ x: 180, y: 70 }]);
});

it("plots nothing for an axis without ratings", () => {
  expect(plotHeat([undefined, undefined])).toMatchObject({ linePath: "", markers: [] });
});

it("labels every cook if the labels fit", () => {
  expect(listVersionLabels([1, 1, 2]).map(({ text }) => text)).toEqual(["v1", "v1", "v2"]);
});

it("labels each version of a dense chart once, without overlap", () => {
  expect(listVersionLabels([1, 2, 2, 2, 2, 3])).toEqual([
    { x: 30, text: "v1" },
    { x: 70, text: "v2" },
    { x: 130, text: "v3" },
  ]);
});
