import { toAmount, toFraction } from "../model/amount";
import { convertToGrams, type GramConversion } from "../unit-conversion/convert-to-grams";
import { matchIngredient } from "../unit-conversion/ingredient-table";
import { type IngredientMeasure, isWeightUnit } from "../unit-conversion/ingredient-units";
import type { Measure } from "./extract-measures";
import type { MeasureUnit } from "./measure-units";
import type { ParsedItem } from "./parse-item";
import type { DoubtReason } from "./review";

const PINCHES_PER_TEASPOON = 16;
/** In such numbers, "small onions" and "shallots" are Asian varieties of about 10 g each. */
const SMALL_VARIETY = { pattern: /\bsmall\b|\bshallot/i, minCount: 5, minEstimatedGrams: 180 };
const COUNTED_UNITS: MeasureUnit[] = ["piece", "can", "package", "bunch", "head"];
/** Precedes a measure of something else: "1 cup yogurt or 100 g cream". */
const OTHER_ITEM_INFIX = /\w.*\b(?:or|with|from) /i;

interface ItemWeight {
  conversion: GramConversion | null;
  doubt: DoubtReason | null;
}

export function toIngredientMeasure(
  name: string,
  { amount, unit }: Measure,
): IngredientMeasure | null {
  if (unit === "package") return null;
  if (unit === "pinch") {
    return { name, amount: toAmount(toFraction(amount).div(PINCHES_PER_TEASPOON)), unit: "tsp" };
  }
  if (unit !== "piece" && unit !== "inch" && unit !== "bunch" && unit !== "head") {
    return { name, amount, unit };
  }
  // The table's piece must be the thing counted: a head of garlic is not a clove.
  const [pieceUnit = "piece"] =
    /^(?:inch|bunch|head)/.exec(matchIngredient(name)?.item.piece?.singular ?? "") ?? [];
  const isSamePiece = unit === pieceUnit || (unit === "piece" && pieceUnit === "head");
  return isSamePiece ? { name, amount, unit: "piece" } : null;
}

/** Prefers a weight that the line states, as in "1 can (400 g)", to an estimate. */
export function calculateWeight(item: ParsedItem): ItemWeight {
  const { name, text } = item;
  const [first, ...others] = item.measures;
  if (!first) return { conversion: null, doubt: null };

  const firstWeight = convertMeasure(name, first);
  const sizes = others.filter(
    ({ startIndex }) => !OTHER_ITEM_INFIX.test(text.slice(first.endIndex, startIndex)),
  );
  const size =
    sizes.find(({ unit }) => isWeightUnit(unit)) ??
    sizes.find(({ unit }) => unit === "ml" || !firstWeight.conversion);
  if (!size || isWeightUnit(first.unit)) return firstWeight;

  const isCounted = COUNTED_UNITS.includes(first.unit) && first.amount !== "1";
  return isCounted ? calculateCountedWeight(item, first, size) : convertMeasure(name, size);
}

/** Decides whether `size` is that of each piece, as in "2 x 400 g", or of them all. */
function calculateCountedWeight(
  { name, text }: ParsedItem,
  count: Measure,
  size: Measure,
): ItemWeight {
  const amount = toAmount(toFraction(size.amount).mul(count.amount));
  const weightIfEach = convertMeasure(name, { ...size, amount });
  const weightIfTotal = convertMeasure(name, size);
  if (/\btotal\b/i.test(text)) return weightIfTotal;
  const isContainerSize = /^[^a-z]*(?:can|tin|jar|pack|bag)/i.test(text.slice(size.endIndex));
  if (isContainerSize || /\b(?:x|each|per)\b/i.test(text)) return weightIfEach;

  const estimate = convertMeasure(name, count);
  // Apart from cans, only the American "4 (6 oz) fillets" means each without saying so.
  const isAmericanForm =
    size.unit !== "g" && !/\w/.test(text.slice(count.endIndex, size.startIndex));
  const isEach = (count.unit === "can" || isAmericanForm) && isNear(weightIfEach, estimate);
  // "2 cans (28 oz)" can be two large cans, although the total is that of two usual ones.
  const isTotal = isNear(weightIfTotal, estimate) && count.unit !== "can";
  if (isEach === isTotal) return { conversion: null, doubt: "ambiguousAmount" };
  return isEach ? weightIfEach : weightIfTotal;
}

function isNear(weight: ItemWeight, estimate: ItemWeight): boolean {
  if (!weight.conversion || !estimate.conversion) return false;
  const estimatedGrams = toFraction(estimate.conversion.grams);
  const { grams } = weight.conversion;
  return estimatedGrams.mul("0.6").lte(grams) && estimatedGrams.mul("1.9").gte(grams);
}

function convertMeasure(name: string, measure: Measure): ItemWeight {
  const ingredientMeasure = toIngredientMeasure(name, measure);
  const conversion = ingredientMeasure && convertToGrams(ingredientMeasure);
  if (measure.isRange) return { conversion, doubt: "amountRange" };
  const isImprecise = measure.isImprecise || hasUnusualSize(name, measure, conversion);
  return { conversion, doubt: isImprecise ? "impreciseMeasure" : null };
}

function hasUnusualSize(
  name: string,
  { amount, unit }: Measure,
  conversion: GramConversion | null,
) {
  if (unit === "can") return /\b(?:small|large|big)\b/i.test(name);
  if (unit !== "piece" || !conversion) return false;
  return (
    SMALL_VARIETY.pattern.test(name) &&
    toFraction(amount).gte(SMALL_VARIETY.minCount) &&
    toFraction(conversion.grams).gte(SMALL_VARIETY.minEstimatedGrams)
  );
}
