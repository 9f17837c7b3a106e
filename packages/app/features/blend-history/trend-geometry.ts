import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { RATING_VALUES, type RatingAxis } from "@dabba/domain/model/cook-log";
import { createLinePath } from "./chart-path";

export const TREND_HEIGHT = 160;
export const VERSION_LABEL_WIDTH = 36;
export const VERSION_LABEL_Y = 152;
/** The value labels are left of this coordinate. */
export const GRID_LEFT = 20;

const PLOT_TOP = 10;
const LEVEL_HEIGHT = 30;
/** The distance from each end of a grid line to the nearest point. */
const PLOT_INSET = 10;

function getValueY(value: number): number {
  return PLOT_TOP + (RATING_VALUES.length - value) * LEVEL_HEIGHT;
}

/** Spaces `cooks` evenly over `width`. A cook without a rating on `axis` is a gap in the line. */
export function calculateTrendGeometry(cooks: CookSummary[], axis: RatingAxis, width: number) {
  const plotWidth = width - GRID_LEFT - 2 * PLOT_INSET;
  const columns = cooks.map(({ ratings, versionNumber }, index) => {
    const fraction = cooks.length === 1 ? 0.5 : index / (cooks.length - 1);
    return {
      x: GRID_LEFT + PLOT_INSET + fraction * plotWidth,
      value: ratings[axis],
      versionNumber,
    };
  });
  const points = columns.map(({ x, value }) => (value ? { x, y: getValueY(value) } : null));
  const levels = RATING_VALUES.map((value) => ({ value, y: getValueY(value) }));

  return {
    levels,
    gridPath: levels.map(({ y }) => `M${GRID_LEFT},${y}H${width}`).join(""),
    linePath: createLinePath(points),
    markers: points.filter((point) => point !== null),
    versionLabels: selectVersionLabels(columns),
  };
}

/** Labels every column if the labels fit; otherwise each version once, where it does not overlap. */
function selectVersionLabels(columns: { x: number; versionNumber: number }[]) {
  const [firstColumn, secondColumn] = columns;
  const isDense =
    firstColumn && secondColumn && secondColumn.x - firstColumn.x < VERSION_LABEL_WIDTH;
  const labels: { x: number; text: string }[] = [];
  for (const { x, versionNumber } of columns) {
    const text = `v${versionNumber}`;
    const previousLabel = labels.at(-1);
    if (
      isDense &&
      previousLabel &&
      (text === previousLabel.text || x - previousLabel.x < VERSION_LABEL_WIDTH)
    )
      continue;
    labels.push({ x, text });
  }
  return labels;
}
