import { extractMeasures } from "./extract-measures";
import { findDoubt, type MeasuredItem } from "./item-doubt";
import { parseItemName } from "./item-name";
import { applyRewrites, type Rewrite } from "./normalize-line";
import { normalizeNumbers } from "./normalize-numbers";
import type { DoubtReason } from "./review";

/** Whatever follows is a remark. The limit also bounds the cost of the patterns below. */
const MAX_PARSED_LENGTH = 160;

/** Brings the many ways to write a line into the form "amount unit name, note". */
const ITEM_REWRITES: Rewrite[] = [
  [/ ?\| ?/g, " "],
  // Numbers that are not this item's amount: substitutes, references, sizes, times, fat content.
  [/\( ?(?:or|sub\w*)\b[^)]*\)?/gi, ""],
  [/\b(?:into|in|for|notes?|step) \d[\d ./x-]*(?:inch(?:es)?|cm)?|\d[\d.,-]* ?%/gi, ""],
  [/^(?:about|around|approx\w*\.?|roughly|optional:?|zest (?:and|&)) /i, ""],
  [/(?<=^|[:-] |\bof )(?:an? |1[ -])?half(?![ -](?:and|&))(?: of)?(?: an?)? /i, "1/2 "],
  [/^(?:an? )?quarter(?: of)?(?: an?)? /i, "1/4 "],
  [/^an? (?!few|little|bit|couple|lot|\d)|\ba (?=pinch|handful)/i, "1 "],
  [/^(\D+) [x×] ?(?=\d)/i, "$1 "],
  [/^(?=(?:\w+ )?(?:pinch|dash|splash|knob|handful|thumb|bunch|sprig|squeeze of)\b)(?!\d)/i, "1 "],
  // "Chicken (1 inch cubes) - 500 g" becomes "500 g Chicken (1 inch cubes)".
  [/^([^\d(]{1,70}\([^)]*\))[ :=-]{1,5}(\.?\d(?:,\d|[^,()])*)/, "$2 $1"],
  // "Cumin - 1 tsp, toasted" becomes "1 tsp Cumin, toasted".
  [/^(?!\.\d)(\D{1,70}?)[ :=(,-]{1,5}(\.?\d(?:,\d|[^,()])*)\)?/, "$2 $1"],
  [/(\d cloves?),(?= garlic)/i, "$1"],
  [/(\d) whole (?=garlic\b(?! clove))/i, "$1 head "],
  [/(\d) (?:level|scant|heap\w+|rounded|generous|good) /i, "$1 "],
  [
    /(\d) (small|medium|large|big) (pinch|handful|bunch|head|knob|thumb|piece|can|tin)(\w*)(?: of\b)?/i,
    "$1 $3$4 $2",
  ],
];

/** A line of the ingredient list, before it is known to be a spice or an ingredient. */
export interface ParsedItem extends MeasuredItem {
  doubt: DoubtReason | null;
}

export function parseItem(line: string): ParsedItem {
  const normalizedText = normalizeNumbers(line.slice(0, MAX_PARSED_LENGTH));
  const text = applyRewrites(normalizedText, ITEM_REWRITES).replace(/(\d),(?=\d)/g, "$1.");
  const measures = extractMeasures(text);
  const description = measures.reduceRight(
    (rest, { startIndex, endIndex }) => rest.slice(0, startIndex) + rest.slice(endIndex),
    text,
  );
  const item = { ...parseItemName(description), text, measures };
  return { ...item, doubt: findDoubt(item, normalizedText) };
}
