import { extractMeasurements, type UnitOfMeasureDefinitions } from "parse-ingredient";
import { MAX_STEP_LENGTH, MAX_STEP_MINUTES, type Step } from "../model/recipe";
import { applyRewrites, type Rewrite } from "./normalize-line";
import { normalizeNumbers } from "./normalize-numbers";

const TIME_UNITS: UnitOfMeasureDefinitions = {
  minute: { short: "min", plural: "minutes", alternates: ["mins"] },
  hour: { short: "hr", plural: "hours", alternates: ["hrs", "h"] },
};
const MINUTES_PER_UNIT: Record<string, number> = { minute: 1, hour: 60 };

const DURATION_REWRITES: Rewrite[] = [
  [/\bhalf an hour\b/gi, "30 minutes"],
  [/\bquarter (?:of an )?hour\b/gi, "15 minutes"],
  [/\bhours? and a half\b/gi, "hour 30 minutes"],
  [/\bhours? and a quarter\b/gi, "hour 15 minutes"],
  [/\b(?:minute|hour)s? (?:ahead|in advance)\b/gi, ""],
  [/\b(?:an?|another) (?=minute|hour)/gi, "1 "],
  [/(\d) (?:more|further|additional) /gi, "$1 "],
  [/(\d),(?=\d)/g, "$1."],
];
const DURATION = /\d[\d ./-]{0,12}(?:(?:to|or) [\d ./]{1,8})?(?:min(?:ute)?s?|h(?:ou)?rs?|h)\b/gi;
/** Precedes an interval or a moment within the step, which adds no time. */
const OVERLAP_PREFIX = /\b(?:every|last|after|first) (?:about )?$/i;
/** Joins two durations of which only one applies: "30 minutes, or up to 4 hours". */
const ALTERNATIVE_INFIX = /^ ?(?:-|to) ?$|^[^.]*\b(?:or|up to|ideally|preferably)\b[^.]*$/i;

/** Splits `text` into steps within the length limit, at the end of a sentence where possible. */
export function readSteps(text: string): Step[] {
  const steps: Step[] = [];
  let remainingText = text;
  while (remainingText !== "") {
    const length = findSplitIndex(remainingText);
    const stepText = remainingText.slice(0, length).trim();
    steps.push({ text: stepText, minutes: sumMinutes(stepText) });
    remainingText = remainingText.slice(length).trimStart();
  }
  return steps;
}

function findSplitIndex(text: string): number {
  if (text.length <= MAX_STEP_LENGTH) return text.length;
  const head = text.slice(0, MAX_STEP_LENGTH).replace(/[\uD800-\uDBFF]$/, "");
  const [part = head] = /^.*(?:[.!?] |[。।])/.exec(head) ?? /^.* /.exec(head) ?? [];
  return part.length;
}

/** A range counts as its lower bound, which is when the cook should check the pan. */
function sumMinutes(stepText: string): number | null {
  const text = applyRewrites(normalizeNumbers(stepText), DURATION_REWRITES);
  let minutes = 0;
  let previousEndIndex = 0;
  for (const match of text.matchAll(DURATION)) {
    const infix = text
      .slice(previousEndIndex, match.index)
      .replace(/\bor (?:until|till|so)\b/gi, "");
    previousEndIndex = match.index + match[0].length;
    if (OVERLAP_PREFIX.test(infix) || (minutes > 0 && ALTERNATIVE_INFIX.test(infix))) continue;

    const [duration] = extractMeasurements(match[0], { additionalUOMs: TIME_UNITS });
    minutes += (duration?.quantity ?? 0) * (MINUTES_PER_UNIT[duration?.unitOfMeasureID ?? ""] ?? 0);
  }
  return minutes > 0 && minutes <= MAX_STEP_MINUTES ? Math.ceil(minutes) : null;
}
