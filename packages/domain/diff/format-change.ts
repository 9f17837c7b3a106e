import { match } from "ts-pattern";
import {
  formatPercent,
  formatSaltGrams,
  formatScaledSpiceAmount,
  formatSpiceAmount,
} from "../amounts/format-amount";
import { AXIS_LABELS, HEAT_LABELS, PHASE_LABELS } from "../labels";
import type { RatingValue } from "../model/cook-log";
import type { ScaledQuantity } from "../model/recipe";
import type { LineIdentity, LogChange, ValueChange } from "./log-change";

const DIRECTION_SIGNS = { increase: "+", decrease: "−" };
const DIRECTION_WORDS = { increase: "more", decrease: "less" };

/** Returns a row's `text`, such as "Cumin +½ tsp", and a short `detail`, such as "1 → 1½ tsp". */
export function formatChange(change: LogChange): { text: string; detail: string | null } {
  return { text: formatText(change), detail: formatDetail(change) };
}

/** Summarizes a diff in one line. `changes` is null if there is no previous log. */
export function formatChangeSummary(changes: readonly LogChange[] | null): string {
  if (changes === null) return "First cook of this blend";

  const [firstChange] = changes;
  if (!firstChange) return "Same as last time";
  const text = formatText(firstChange);
  return changes.length === 1 ? text : `${text} and ${changes.length - 1} more`;
}

function formatText(change: LogChange): string {
  return match(change)
    .with({ kind: "servings" }, (servings) => `Servings ${formatValues(servings, String)}`)
    .with({ kind: "line-added", quantities: [] }, (line) => `Added: ${formatName(line)}`)
    .with(
      { kind: "line-added" },
      (line) => `Added: ${formatName(line)} ${formatQuantities(line.quantities)}`,
    )
    .with({ kind: "line-removed" }, (line) => `Removed: ${formatName(line)}`)
    .with({ kind: "line-amount" }, (line) => {
      const difference = formatSpiceAmount(line.difference);
      return `${formatName(line)} ${DIRECTION_SIGNS[line.direction]}${difference}`;
    })
    .with(
      { kind: "line-replaced" },
      (line) => `${formatName(line)} ${formatValues(line, formatQuantities)}`,
    )
    .with({ kind: "line-below-rounding" }, (line) => {
      const amount = `${formatScaledSpiceAmount(line.quantity)} for ${line.servings}`;
      return `${formatName(line)}: ${DIRECTION_WORDS[line.direction]} in the blend, still ${amount}`;
    })
    .with({ kind: "salt" }, ({ grams, percent }) =>
      percent && grams.previous === grams.current
        ? `Salt ${formatValues(percent, formatPercent)}`
        : `Salt ${formatValuesWithUnit(grams, formatSaltGrams)}`,
    )
    .with({ kind: "step-added" }, (step) => `Added step ${step.stepNumber}: ${step.text}`)
    .with({ kind: "step-removed" }, (step) => `Removed step ${step.stepNumber}: ${step.text}`)
    .with(
      { kind: "step-minutes" },
      (step) => `Step ${step.stepNumber}: ${formatValuesWithUnit(step, formatStepMinutes)}`,
    )
    .with({ kind: "step-order" }, () => "Steps reordered")
    .with({ kind: "rating" }, (rating) => {
      const values = formatValues(rating, rating.axis === "heat" ? formatHeat : String);
      return `${AXIS_LABELS[rating.axis]} ${values}`;
    })
    .exhaustive();
}

function formatDetail(change: LogChange): string | null {
  return match(change)
    .with({ kind: "line-amount" }, (line) => formatValuesWithUnit(line, formatScaledSpiceAmount))
    .with({ kind: "salt" }, ({ grams, percent }) =>
      percent && grams.previous !== grams.current ? formatValues(percent, formatPercent) : null,
    )
    .otherwise(() => null);
}

function formatValues<Value>(
  change: ValueChange<Value>,
  formatValue: (value: Value) => string,
): string {
  return `${formatValue(change.previous)} → ${formatValue(change.current)}`;
}

/** States a unit once if both values have only that unit: "1 → 1½ tsp", but "1 tsp → 1 tbsp". */
function formatValuesWithUnit<Value>(
  change: ValueChange<Value>,
  formatValue: (value: Value) => string,
): string {
  return formatValues(change, formatValue).replace(/^([^a-z]+) ([a-z]+)( → [^a-z]+ \2)$/, "$1$3");
}

function formatName({ name, phase }: LineIdentity): string {
  return phase ? `${name} (${PHASE_LABELS[phase].toLowerCase()})` : name;
}

function formatQuantities(quantities: ScaledQuantity[]): string {
  return quantities.map(formatScaledSpiceAmount).join(" + ") || "no amount";
}

function formatStepMinutes(minutes: number | null): string {
  return minutes === null ? "no time" : `${minutes} min`;
}

function formatHeat(value: RatingValue): string {
  return HEAT_LABELS[value].toLowerCase();
}
