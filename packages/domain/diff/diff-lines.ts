import { groupBy } from "../group-by";
import { isZeroAmount, toFraction } from "../model/amount";
import type { ScaledQuantity } from "../model/recipe";
import { getNameKey } from "../name-key";
import { toUnroundedQuantity } from "../scaling/scale-line";
import type { ComparableLine } from "./comparable-lines";
import type { LineChange, LineIdentity } from "./log-change";
import { calculateDifference, normalizeQuantity, sumQuantities } from "./quantities";

/** Whether the previous lines were cooked for the current servings, rescaled to them, or neither. */
export type DiffMode = "same-servings" | "rescaled" | "measured";

interface DiffOptions {
  /** The current log's servings. */
  servings: number;
  mode: DiffMode;
}

/** Compares lines by name and phase. Changes follow the current order, and removals come last. */
export function diffLines(
  previousLines: ComparableLine[],
  currentLines: ComparableLine[],
  options: DiffOptions,
): LineChange[] {
  const previousGroups = groupBy(previousLines, getLineKey);
  const currentGroups = groupBy(currentLines, getLineKey);
  const removedGroups = [...previousGroups].filter(([key]) => !currentGroups.has(key));
  const entries = [...currentGroups, ...removedGroups].map(([key, [line]]) => ({
    key,
    line,
    nameKey: getNameKey(line.name),
  }));

  return entries.flatMap(({ key, nameKey, line: { target, name, phase } }) => {
    const hasOtherPhase = entries.some((other) => other.nameKey === nameKey && other.key !== key);
    const identity = { target, name, phase: hasOtherPhase ? phase : null };
    return diffGroup(identity, previousGroups.get(key), currentGroups.get(key), options);
  });
}

function getLineKey(line: ComparableLine): string {
  return `${line.phase}:${getNameKey(line.name)}`;
}

function diffGroup(
  identity: LineIdentity,
  previousLines: ComparableLine[] | undefined,
  currentLines: ComparableLine[] | undefined,
  options: DiffOptions,
): LineChange[] {
  if (!currentLines) return [{ kind: "line-removed", ...identity }];
  const currentTotals = sumQuantities(currentLines);
  const current = [...currentTotals.values()];
  if (!previousLines) return [{ kind: "line-added", ...identity, quantities: current }];

  const previousTotals = sumQuantities(previousLines);
  const pairs = [...currentTotals].flatMap(([unit, currentTotal]) => {
    const previousTotal = previousTotals.get(unit);
    return previousTotal ? { previousTotal, currentTotal } : [];
  });
  if (pairs.length < Math.max(previousTotals.size, currentTotals.size)) {
    return [
      { kind: "line-replaced", ...identity, previous: [...previousTotals.values()], current },
    ];
  }

  const isAdjusted = [...previousLines, ...currentLines].some((line) => line.isAdjusted);
  return pairs.flatMap(
    ({ previousTotal, currentTotal }) =>
      diffTotal(identity, previousTotal, currentTotal, { ...options, isAdjusted }) ?? [],
  );
}

function diffTotal(
  identity: LineIdentity,
  previous: ScaledQuantity,
  current: ScaledQuantity,
  options: DiffOptions & { isAdjusted: boolean },
): LineChange | null {
  const { servings, mode, isAdjusted } = options;
  const exactDirection = getDirection(previous, current, "amount");
  // An adjustment records a measured amount, so it is compared with what the other cook measured.
  const isMeasuredOnly = mode === "measured" || (mode === "same-servings" && isAdjusted);
  if (!exactDirection && !isMeasuredOnly) return null;

  const direction = getDirection(previous, current, "roundedAmount");
  if (!direction) {
    if (!exactDirection || isMeasuredOnly || isAdjusted) return null;
    return {
      kind: "line-below-rounding",
      ...identity,
      direction: exactDirection,
      quantity: current,
      servings,
    };
  }
  if (mode === "rescaled" && direction !== exactDirection) {
    // Nobody measured the rescaled amount, so its rounding must not reverse the direction.
    return diffTotal(
      identity,
      toUnroundedQuantity(previous),
      toUnroundedQuantity(current),
      options,
    );
  }
  if (isZeroAmount(previous.roundedAmount) || isZeroAmount(current.roundedAmount)) {
    return { kind: "line-replaced", ...identity, previous: [previous], current: [current] };
  }
  const difference = calculateDifference(previous, current);
  return { kind: "line-amount", ...identity, direction, difference, previous, current };
}

function getDirection(
  previous: ScaledQuantity,
  current: ScaledQuantity,
  field: "amount" | "roundedAmount",
) {
  const order = toFraction(normalizeQuantity(current)[field]).compare(
    normalizeQuantity(previous)[field],
  );
  if (order === 0) return null;
  return order > 0 ? "increase" : "decrease";
}
