import { RATING_AXES } from "@dabba/domain/model/cook-log";
import { calculateRadarLayout, calculateRadarSeries } from "./radar-geometry";

it("closes the outline if every axis is rated", () => {
  const ratings = Object.fromEntries(RATING_AXES.map((axis) => [axis, 5]));
  expect(calculateRadarSeries(ratings, 100)).toMatchObject({
    isComplete: true,
    outlinePath: "M0,-100L78.2,-62.3L97.5,22.3L43.4,90.1L-43.4,90.1L-97.5,22.3L-78.2,-62.3L0,-100",
  });
});

it("leaves a gap at an unrated axis instead of a point at the centre", () => {
  const ratings = { sourness: 5, sweetness: 5, richness: 5, aroma: 5 };
  expect(calculateRadarSeries(ratings, 100)).toMatchObject({
    isComplete: false,
    outlinePath: "M78.2,-62.3L97.5,22.3M-43.4,90.1L-97.5,22.3",
  });
});

it("joins the last axis to the first", () => {
  expect(calculateRadarSeries({ thickness: 5, heat: 1 }, 100).outlinePath).toContain(
    "M-78.2,-62.3L0,-20",
  );
});

it("plots nothing for a cook without ratings", () => {
  expect(calculateRadarSeries({}, 100)).toEqual({
    isComplete: false,
    markers: [],
    outlinePath: "",
  });
});

it.each([
  [256, 60],
  [366, 96],
])("leaves room for the labels at width %i", (width, radius) => {
  expect(calculateRadarLayout(width).radius).toBe(radius);
});

it("aligns each label so that it extends away from the chart", () => {
  const alignments = calculateRadarLayout(326).labels.map(({ align }) => align);
  expect(alignments).toEqual(["center", "left", "left", "left", "right", "right", "right"]);
});
