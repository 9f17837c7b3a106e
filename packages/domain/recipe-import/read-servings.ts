import { NEW_BLEND_FORM_VALUES } from "../forms/blend-form";
import { MAX_SERVINGS, MIN_SERVINGS } from "../model/recipe";
import { normalizeNumbers } from "./normalize-numbers";
import type { ServingsDoubt } from "./review";

const COUNT = String.raw`(\d{1,4})( ?(?:-|/|to|or) ?\d+)?`;
const SERVINGS_WORD = /serv|portion|feeds|yield|makes|people|person/i;
/** Most reliable first. "Makes 2 cups" and "Serving: 1 cup" match none. */
const SERVINGS_PATTERNS = [
  String.raw`\b(?:serves|servings|portions|feeds)[ :=-]*(?:about )?${COUNT}\b`,
  String.raw`(?<!per )\b${COUNT} (?:servings|portions|people|persons?)\b`,
  `^(?:yields?|makes|serving)[ :=-]*${COUNT}(?: serving| portion)?$`,
].map((source) => new RegExp(source, "i"));

interface ServingsResult {
  servings: number;
  servingsDoubt: ServingsDoubt | null;
  /** -1 when no line states the servings. */
  lineIndex: number;
}

export function readServings(lines: string[]): ServingsResult {
  // Recipe cards often put the number on the line below its label.
  const candidates = lines.map((line, index) => {
    if (!SERVINGS_WORD.test(line)) return "";
    const nextLine = lines[index + 1] ?? "";
    return normalizeNumbers(/^[\d –-]+$/.test(nextLine) ? `${line} ${nextLine}` : line);
  });

  for (const pattern of SERVINGS_PATTERNS) {
    for (const [lineIndex, text] of candidates.entries()) {
      const [, count, upperBound] = pattern.exec(text) ?? [];
      if (!count) continue;
      const servings = Math.min(Math.max(Number(count), MIN_SERVINGS), MAX_SERVINGS);
      if (servings !== Number(count)) return { servings, servingsDoubt: "outOfRange", lineIndex };
      return { servings, servingsDoubt: upperBound ? "range" : null, lineIndex };
    }
  }
  return { servings: NEW_BLEND_FORM_VALUES.baseServings, servingsDoubt: "missing", lineIndex: -1 };
}
