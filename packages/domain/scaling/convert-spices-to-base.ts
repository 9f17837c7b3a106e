import { toAmount, toFraction } from "../model/amount";
import type { ScaledRecipe, SpiceLine } from "../model/recipe";

/** Returns the exact spice amounts at the base servings, on which the ratio is defined. */
export function convertSpicesToBase({ spices, servings, baseServings }: ScaledRecipe): SpiceLine[] {
  return spices.map(({ name, amount, unit, phase, stockId }) => ({
    name,
    amount: toAmount(toFraction(amount).mul(baseServings).div(servings)),
    unit,
    phase,
    stockId,
  }));
}
