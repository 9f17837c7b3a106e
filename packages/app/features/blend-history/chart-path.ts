import { line } from "d3-shape";

export interface Point {
  x: number;
  y: number;
}

const generateLine = line<Point | null>()
  .defined((point) => point !== null)
  .x((point) => point?.x ?? Number.NaN)
  .y((point) => point?.y ?? Number.NaN)
  .digits(1);

/** Returns SVG path data that joins consecutive points. A null point is a gap in the line. */
export function createLinePath(points: (Point | null)[]): string {
  return generateLine(points) ?? "";
}
