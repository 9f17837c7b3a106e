import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { AXIS_LABELS } from "@dabba/domain/labels";
import { RATING_AXES, type RatingAxis } from "@dabba/domain/model/cook-log";
import type { CookPair } from "./select-cooks";

function formatRating({ ratings }: CookSummary, axis: RatingAxis): string {
  return String(ratings[axis] ?? "not rated");
}

/** The text equivalent of the line chart. */
export function describeTrend(cooks: CookSummary[], axis: RatingAxis): string {
  const sentences = cooks.map(
    (cook) =>
      `Cook ${cook.cookNumber}, version ${cook.versionNumber}: ${formatRating(cook, axis)}.`,
  );
  return `${AXIS_LABELS[axis]} from 1 to 5. ${sentences.join(" ")}`;
}

/** The text equivalent of the radar chart. */
export function describeComparison({ base, target }: CookPair): string {
  const sentences = RATING_AXES.map(
    (axis) =>
      `${AXIS_LABELS[axis]}: ${formatRating(base, axis)}, then ${formatRating(target, axis)}.`,
  );
  return `Ratings of cook ${base.cookNumber}, then cook ${target.cookNumber}. ${sentences.join(" ")}`;
}
