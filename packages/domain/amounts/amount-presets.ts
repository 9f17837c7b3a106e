import { type Amount, toAmount, toFraction } from "../model/amount";
import { MAX_SPICE_AMOUNT, type SpiceUnit } from "../model/recipe";

/** The amounts that can be entered with one tap. */
export const PRESET_AMOUNTS: Record<SpiceUnit, Amount[]> = {
  tsp: ["1/8", "1/4", "1/2", "3/4", "1", "3/2", "2"],
  tbsp: ["1/2", "1", "3/2", "2", "3", "4"],
  g: ["1", "2", "3", "4", "5", "10"],
  pinch: ["1", "2", "3", "4"],
  piece: ["1", "2", "3", "4", "5", "6", "8"],
};

const INCREMENTS: Record<SpiceUnit, Amount> = {
  tsp: "1/4",
  tbsp: "1/2",
  g: "1/2",
  pinch: "1",
  piece: "1",
};

/**
 * Returns the nearest multiple of the unit's increment above (`direction` 1) or below (-1)
 * `amount`, or null if that is not a valid spice amount.
 */
export function findAdjacentAmount(
  amount: Amount,
  unit: SpiceUnit,
  direction: 1 | -1,
): Amount | null {
  const incrementCount = toFraction(amount).div(INCREMENTS[unit]);
  const wholeCount = direction === 1 ? incrementCount.floor() : incrementCount.ceil();
  const value = wholeCount.add(direction).mul(INCREMENTS[unit]);
  return value.gt(0) && value.lte(MAX_SPICE_AMOUNT) ? toAmount(value) : null;
}
