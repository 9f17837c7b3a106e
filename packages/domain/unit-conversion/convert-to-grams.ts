import Fraction from "fraction.js";
import { formatAmountInput, formatGrams } from "../amounts/format-amount";
import { type Amount, toAmount, toFraction } from "../model/amount";
import { matchIngredient } from "./ingredient-table";
import {
  GRAMS_PER_UNIT,
  type IngredientMeasure,
  isVolumeUnit,
  isWeightUnit,
  MILLILITERS_PER_UNIT,
} from "./ingredient-units";

const PIECE_SIZES = [
  { pattern: /\bsmall\b/i, prefix: "small ", factor: "2/3" },
  { pattern: /\b(large|big)\b/i, prefix: "large ", factor: "3/2" },
];

export interface GramConversion {
  grams: Amount;
  /** "2 onions ≈ 300 g", or null when the unit is a weight and `grams` is no estimate. */
  estimateText: string | null;
}

/** Returns null when the ingredient has no typical weight in that unit: ask for grams then. */
export function convertToGrams(measure: IngredientMeasure): GramConversion | null {
  if (measure.unit === "g") return { grams: measure.amount, estimateText: null };

  const amount = toFraction(measure.amount);
  if (isWeightUnit(measure.unit)) {
    return { grams: roundGrams(amount.mul(GRAMS_PER_UNIT[measure.unit])), estimateText: null };
  }

  const unitWeight = estimateUnitWeight(measure);
  if (!unitWeight) return null;
  const grams = roundGrams(amount.mul(unitWeight.grams));
  const amountText = formatAmountInput(measure.amount, "piece");
  const noun = amount.gt(1) ? unitWeight.plural : unitWeight.singular;
  return { grams, estimateText: `${amountText} ${noun} ≈ ${formatGrams(grams)}` };
}

function estimateUnitWeight({ name, unit }: IngredientMeasure) {
  const match = matchIngredient(name);
  if (!match) return null;
  const { cupGrams, canGrams, piece } = match.item;

  // "400 ml tomatoes" is a can, which has no air between its pieces as a cup has.
  if (unit === "ml" && canGrams) return { grams: new Fraction(1), singular: unit, plural: unit };
  if (isVolumeUnit(unit) && cupGrams) {
    const grams = new Fraction(cupGrams * MILLILITERS_PER_UNIT[unit], MILLILITERS_PER_UNIT.cup);
    return { grams, singular: unit, plural: unit === "cup" ? "cups" : unit };
  }
  if (unit === "can" && canGrams) {
    return { grams: new Fraction(canGrams), singular: "can", plural: "cans" };
  }
  // Varieties share a density but not a size: a pearl onion is a tenth of an onion.
  if (unit === "piece" && piece && match.isExact) {
    // "Large" is the standard grade of egg.
    const sizes = match.item.name === "Eggs" ? [] : PIECE_SIZES;
    const { prefix = "", factor = "1" } = sizes.find(({ pattern }) => pattern.test(name)) ?? {};
    const grams = new Fraction(String(piece.grams)).mul(factor);
    return { grams, singular: prefix + piece.singular, plural: prefix + piece.plural };
  }
  return null;
}

/** Rounds to 1 g, or to 0.1 g below 10 g. Only 0 gives 0, which marks a garnish. */
function roundGrams(grams: Fraction): Amount {
  if (grams.lt("0.1")) return toAmount(grams.ceil(1));
  return toAmount(grams.round(grams.lt(10) ? 1 : 0));
}
