import { RATING_AXES, RATING_VALUES, type Ratings } from "@dabba/domain/model/cook-log";
import { pointRadial } from "d3-shape";
import { createLinePath, type Point } from "./chart-path";

export const AXIS_LABEL_WIDTH = 80;

const MAX_RADIUS = 96;
/** The space for a label on each side of the chart, and above and below it. */
const LABEL_MARGIN = { x: 68, y: 22 };
const LABEL_OFFSET = { x: 6, y: 14 };

function getAxisPoint(axisIndex: number, distance: number): Point {
  const [x, y] = pointRadial((2 * Math.PI * axisIndex) / RATING_AXES.length, distance);
  return { x, y };
}

function createRingPath(radius: number): string {
  return `${createLinePath(RATING_AXES.map((_axis, index) => getAxisPoint(index, radius)))}Z`;
}

/** Lays out the grid and labels of a chart of `width`. Coordinates are relative to its centre. */
export function calculateRadarLayout(width: number) {
  const radius = Math.min(MAX_RADIUS, width / 2 - LABEL_MARGIN.x);
  const rings = RATING_VALUES.map((value) =>
    createRingPath((radius * value) / RATING_VALUES.length),
  );
  const labels = RATING_AXES.map((axis, index) => {
    const { x } = getAxisPoint(index, radius + LABEL_OFFSET.x);
    const { y } = getAxisPoint(index, radius + LABEL_OFFSET.y);
    return { axis, x, y, align: getLabelAlignment(x) };
  });
  return { radius, height: 2 * (radius + LABEL_MARGIN.y), gridPath: rings.join(""), labels };
}

function getLabelAlignment(x: number): "left" | "center" | "right" {
  if (Math.round(x) === 0) return "center";
  return x > 0 ? "left" : "right";
}

/**
 * Plots one cook's ratings. An unrated axis is a gap in the outline. Only a complete outline may be
 * filled, because a fill would imply a value on the unrated axes.
 */
export function calculateRadarSeries(ratings: Ratings, radius: number) {
  const points = RATING_AXES.map((axis, index) => {
    const value = ratings[axis];
    return value ? getAxisPoint(index, (radius * value) / RATING_VALUES.length) : null;
  });
  const markers = points.filter((point) => point !== null);
  return {
    markers,
    isComplete: markers.length === RATING_AXES.length,
    outlinePath: createLinePath([...points, ...points.slice(0, 1)]),
  };
}
