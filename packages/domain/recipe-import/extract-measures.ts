import Fraction from "fraction.js";
import { extractMeasurements } from "parse-ingredient";
import { type Amount, toAmount } from "../model/amount";
import { ADDITIONAL_UNITS, type MeasureUnit, UNIT_DEFINITIONS } from "./measure-units";

/** Beyond every limit of the model, and small enough for `toFixed` to give no exponent. */
const MAX_QUANTITY = 1e9;
const LEADING_COUNT = /^[\d./ -]*\d(?: (?:to|or) [\d./ ]*\d)?(?= |,|\(|$)/i;

export interface Measure {
  /** The lower bound of a range. */
  amount: Amount;
  unit: MeasureUnit;
  isRange: boolean;
  isImprecise: boolean;
  startIndex: number;
  endIndex: number;
}

/** Finds every amount with a unit in normalized `text`. A leading bare number counts pieces. */
export function extractMeasures(text: string): Measure[] {
  const measures = extractUnitMeasures(text);
  const [countText] = LEADING_COUNT.exec(text.slice(0, measures[0]?.startIndex)) ?? [];
  const [count] = countText ? extractUnitMeasures(`${countText} piece`) : [];
  if (!countText || count?.startIndex !== 0) return measures;
  return [{ ...count, endIndex: countText.length }, ...measures];
}

function extractUnitMeasures(text: string): Measure[] {
  if (!/\d/.test(text)) return [];
  const measurements = extractMeasurements(text, {
    additionalUOMs: ADDITIONAL_UNITS,
    round: false,
  });

  return measurements.flatMap(({ quantity, quantity2, unitOfMeasureID, startIndex, endIndex }) => {
    const definition = UNIT_DEFINITIONS[unitOfMeasureID ?? ""];
    if (!definition) return [];
    const { unit, factor = "1", isImprecise = false } = definition;
    const amount = toAmount(toExactFraction(quantity ?? 0).mul(factor));
    return [{ amount, unit, isRange: quantity2 !== null, isImprecise, startIndex, endIndex }];
  });
}

/** Recovers 1/3 from the float that parse-ingredient returns for it. */
function toExactFraction(quantity: number): Fraction {
  return new Fraction(Math.min(quantity, MAX_QUANTITY).toFixed(9)).simplify(1e-8);
}
