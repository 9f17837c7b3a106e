import { parseAmount } from "../amounts/parse-amount";
import { extractMeasures, type Measure } from "./extract-measures";
import { type ItemName, parseItemName } from "./item-name";
import { applyRewrites, normalizeNumbers, type Rewrite } from "./normalize-line";
import type { DoubtReason } from "./review";

/** Whatever follows is a remark. The limit also bounds the cost of the patterns below. */
const MAX_PARSED_LENGTH = 160;

/** Brings the many ways to write a line into the form "amount unit name, note". */
const ITEM_REWRITES: Rewrite[] = [
  [/ ?\| ?/g, " "],
  // Numbers that are not this item's amount: substitutes, references, cutting sizes, fat content.
  [/\( ?(?:or|sub\w*)\b[^)]*\)?/gi, ""],
  [/\b(?:into|in|notes?|step) \d[\d ./x-]*(?:inch(?:es)?|cm)?|\d[\d.,-]* ?%/gi, ""],
  [/^(?:about|around|approx\w*\.?|roughly|optional:?) /i, ""],
  [/(?<=^|[:-] |\bof )(?:an? |1[ -])?half(?![ -](?:and|&))(?: of)?(?: an?)? /i, "1/2 "],
  [/^(?:an? |1[ -])?quarter(?: of)?(?: an?)? /i, "1/4 "],
  [/^an? (?!few|little|bit|couple|lot|\d)|\ba (?=pinch|handful)/i, "1 "],
  [/^(\D+) [x×] ?(?=\d)/i, "$1 "],
  [/^(?=(?:\w+ )?(?:pinch|dash|splash|knob|handful|thumb|bunch|sprig|squeeze of)\b)(?!\d)/i, "1 "],
  // "Cumin - 1 tsp, toasted" becomes "1 tsp Cumin, toasted".
  [/^(?!\.\d)(\D{1,70}?)[ :=(,-]{1,5}(\.?\d(?:,\d|[^,()])*)\)?/, "$2 $1"],
  [/(\d) (?:level|scant|heap\w+|rounded|generous|good) /i, "$1 "],
  [
    /(\d) (small|medium|large|big) (pinch|handful|bunch|head|knob|thumb|piece|can|tin)(\w*)(?: of\b)?/i,
    "$1 $3$4 $2",
  ],
];

const HEAPED_MEASURE = /\b(?:heap(?:ed|ing)|rounded)\b/i;
const ADDED_AMOUNT =
  /(?:\+|&|\bplus|\band) ?\d|[a-z)] [x×] ?\d|^[\d ]+(?:lb|pound)s?\.? \d+ (?:oz|ounce)/i;
const PER_SERVING_AMOUNT = /\bper (?:person|serving|portion|head)\b/i;
const ALTERNATIVE_AMOUNT = /\(or [\d ./]+(?:tb?sp\.?|\w+spoons?)?(?:\)| if| for)/i;
const FRACTION_DENOMINATORS = [2, 3, 4, 8, 16];

/** A line of the ingredient list, before it is known to be a spice or an ingredient. */
export interface ParsedItem extends ItemName {
  /** The rewritten line, to which the indexes of `measures` refer. */
  text: string;
  measures: Measure[];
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

function findDoubt(item: Omit<ParsedItem, "doubt">, normalizedText: string): DoubtReason | null {
  const [measure] = item.measures;
  if (!measure) return "missingAmount";
  if (item.hasMultipleItems) return "multipleItems";
  if (measure.isRange || isRangeOfMeasures(item)) return "amountRange";
  if (ALTERNATIVE_AMOUNT.test(normalizedText)) return "amountRange";
  if (PER_SERVING_AMOUNT.test(item.text)) return "amountPerServing";
  if (isAmbiguous(measure, item) || ADDED_AMOUNT.test(item.text)) return "ambiguousAmount";
  return HEAPED_MEASURE.test(normalizedText) ? "impreciseMeasure" : null;
}

/** Detects "750 g to 1 kg" and "1 tsp or 2 tsp", but not "500 g or 1 lb". */
function isRangeOfMeasures({ text, measures: [first, second] }: Omit<ParsedItem, "doubt">) {
  if (!first || !second) return false;
  const separator = text.slice(first.endIndex, second.startIndex).trim().toLowerCase();
  return (
    separator === "-" || separator === "to" || (separator === "or" && first.unit === second.unit)
  );
}

function isAmbiguous(measure: Measure, { text, name }: Omit<ParsedItem, "doubt">): boolean {
  if (/\d/.test(text.slice(0, measure.startIndex))) return true;
  // Either separator can group thousands in pasted text, so both get the check for a comma.
  const decimals = text.match(/\d+\.\d+/g) ?? [];
  if (decimals.some((decimal) => !parseAmount(decimal.replace(".", ",")).ok)) return true;

  // A slash can mean "or": "2/3 bay leaves", "200/250 g".
  const fraction = /(\d+)\/(\d+)/.exec(text.slice(0, measure.endIndex));
  if (!fraction) return false;
  const [numerator, denominator] = [Number(fraction[1]), Number(fraction[2])];
  if (numerator >= denominator || !FRACTION_DENOMINATORS.includes(denominator)) return true;
  return (
    measure.unit === "piece" && fraction.index === 0 && (numerator > 1 || /[^s]s$/i.test(name))
  );
}
