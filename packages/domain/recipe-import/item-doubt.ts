import { parseAmount } from "../amounts/parse-amount";
import type { Measure } from "./extract-measures";
import { type ItemName, isKnownName } from "./item-name";
import type { MeasureUnit } from "./measure-units";
import type { DoubtReason } from "./review";

const HEAPED_MEASURE = /\b(?:heap(?:ed|ing)|rounded)\b/i;
const ADDED_AMOUNT = /(?:\+|&|\bplus|\band) ?\d|[a-z)] \(?[x×] ?\d/i;
/** Adjacent measures in these units are a sum. Others restate one amount: "1 cup 240 ml". */
const COMPOUND_UNITS = ["lb oz", "kg g", "ml ml", "cup tbsp", "cup tsp", "tbsp tsp"];
const PER_SERVING_AMOUNT = /\bper (?:person|serving|portion|head)\b/i;
const ALTERNATIVE_AMOUNT = /\(or [\d ./]+(?:tb?sp\.?|\w+spoons?)?(?:\)| if| for)/i;
/** No spoon or count is "3.1": it is item 3 of a numbered list, typed without a space. */
const JOINED_LIST_NUMBER = /^[1-9]\d?\.(?!(?:0|[27]?50?|33+|6+7|66+) )\d/;
const FRACTIONAL_UNITS: MeasureUnit[] = ["piece", "pinch", "tsp", "tbsp", "cup"];
const FRACTION_DENOMINATORS = [2, 3, 4, 8, 16];

export interface MeasuredItem extends ItemName {
  /** The rewritten line, to which the indexes of `measures` refer. */
  text: string;
  measures: Measure[];
}

/** Returns why the amount of `item` is uncertain. `normalizedText` is the line before rewriting. */
export function findDoubt(item: MeasuredItem, normalizedText: string): DoubtReason | null {
  const [measure] = item.measures;
  if (!measure) return /^\d/.test(item.text) ? "ambiguousAmount" : "missingAmount";
  if (item.hasMultipleItems || hasUnseparatedItems(item)) return "multipleItems";
  if (measure.isRange || isRangeOfMeasures(item)) return "amountRange";
  if (ALTERNATIVE_AMOUNT.test(normalizedText)) return "amountRange";
  if (PER_SERVING_AMOUNT.test(item.text)) return "amountPerServing";
  if (isAmbiguous(measure, item) || isSumOfMeasures(item)) return "ambiguousAmount";
  return HEAPED_MEASURE.test(normalizedText) ? "impreciseMeasure" : null;
}

/** Detects "1 tsp cumin 1 tsp fennel", but not "4 cloves (1 tbsp) garlic". */
function hasUnseparatedItems({ text, measures }: MeasuredItem): boolean {
  if (measures.length < 2) return false;
  return measures.slice(0, 2).every(({ endIndex }, index) => {
    const followingText = text.slice(endIndex, measures[index + 1]?.startIndex);
    return !/[(/,]/.test(followingText) && isKnownName(followingText);
  });
}

/** Detects "750 g to 1 kg" and "1 tsp or 2 tsp", but not "500 g or 1 lb". */
function isRangeOfMeasures({ text, measures: [first, second] }: MeasuredItem) {
  if (!first || !second) return false;
  const separator = text.slice(first.endIndex, second.startIndex).trim().toLowerCase();
  return (
    separator === "-" || separator === "to" || (separator === "or" && first.unit === second.unit)
  );
}

/** Detects "1 tbsp + 1 tsp" and "1 lb 2 oz". */
function isSumOfMeasures({ text, measures: [first, second] }: MeasuredItem): boolean {
  if (ADDED_AMOUNT.test(text)) return true;
  if (!first || !second) return false;
  const isAdjacent = /^[ .,]*$/.test(text.slice(first.endIndex, second.startIndex));
  return isAdjacent && COMPOUND_UNITS.includes(`${first.unit} ${second.unit}`);
}

function isAmbiguous(measure: Measure, { text, name }: MeasuredItem): boolean {
  if (/\d/.test(text.slice(0, measure.startIndex))) return true;
  if (FRACTIONAL_UNITS.includes(measure.unit) && JOINED_LIST_NUMBER.test(text)) return true;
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
