import { applyAdjustments } from "../adjustments/apply-adjustments";
import { type CookLogContent, RATING_AXES, type Ratings } from "../model/cook-log";
import { hasSaltBasis } from "../scaling/salt";
import { listComparableLines } from "./comparable-lines";
import { type DiffMode, diffLines } from "./diff-lines";
import { diffSteps } from "./diff-steps";
import type { LogChange, LogDiff } from "./log-change";

/**
 * Compares two cooks, adjustments included. `previous` is rescaled to the servings of `current`,
 * so that a change of servings does not report every line.
 */
export function listLogChanges(previous: CookLogContent, current: CookLogContent): LogChange[] {
  const servings = { previous: previous.snapshot.servings, current: current.snapshot.servings };
  const hasSameServings = servings.previous === servings.current;
  const changes = [
    ...diffLogLines(previous, current, hasSameServings ? "same-servings" : "rescaled"),
    ...diffSalt(previous, current),
    ...diffSteps(previous.snapshot.steps, current.snapshot.steps),
    ...diffRatings(previous.ratings, current.ratings),
  ];
  return hasSameServings ? changes : [{ kind: "servings", ...servings }, ...changes];
}

/** `listLogChanges`, with the differences before rescaling if the servings differ. */
export function diffCookLogs(previous: CookLogContent, current: CookLogContent): LogDiff {
  const hasSameServings = previous.snapshot.servings === current.snapshot.servings;
  return {
    changes: listLogChanges(previous, current),
    measuredChanges: hasSameServings ? [] : diffLogLines(previous, current, "measured"),
  };
}

function diffLogLines(
  previous: CookLogContent,
  current: CookLogContent,
  mode: DiffMode,
): LogChange[] {
  const { servings } = current.snapshot;
  const previousLines = listComparableLines(
    previous,
    mode === "rescaled" ? servings : previous.snapshot.servings,
  );
  const currentLines = listComparableLines(current, servings);
  return [
    ...diffLines(previousLines.spices, currentLines.spices, { servings, mode }),
    ...diffLines(previousLines.ingredients, currentLines.ingredients, { servings, mode }),
  ];
}

function diffSalt(previousLog: CookLogContent, currentLog: CookLogContent): LogChange[] {
  const previous = applyAdjustments(previousLog.snapshot, previousLog.adjustments);
  const current = applyAdjustments(currentLog.snapshot, currentLog.adjustments);
  const hasSameGrams = previous.saltGrams === current.saltGrams;

  // An adjusted log's percentage is derived from its grams, so it is not a change by itself.
  const isAdjusted = [...previousLog.adjustments, ...currentLog.adjustments].some(
    (adjustment) => adjustment.target === "salt",
  );
  const isPercentComparable =
    !isAdjusted || (!hasSameGrams && hasSaltBasis(previous) && hasSaltBasis(current));
  const percent =
    isPercentComparable && previous.saltPercent !== current.saltPercent
      ? { previous: previous.saltPercent, current: current.saltPercent }
      : null;

  if (hasSameGrams && !percent) return [];
  return [
    { kind: "salt", grams: { previous: previous.saltGrams, current: current.saltGrams }, percent },
  ];
}

function diffRatings(previousRatings: Ratings, currentRatings: Ratings): LogChange[] {
  return RATING_AXES.flatMap<LogChange>((axis) => {
    const previous = previousRatings[axis];
    const current = currentRatings[axis];
    if (!previous || !current || previous === current) return [];
    return { kind: "rating", axis, previous, current };
  });
}
