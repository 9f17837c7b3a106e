import Fraction from "fraction.js";
import { formatGrams, formatPercent, formatSpiceAmount } from "../amounts/format-amount";
import { type Amount, toAmount, toFraction } from "../model/amount";
import type { LogAdjustment } from "../model/cook-log";
import {
  MAX_INGREDIENT_GRAMS,
  MAX_SALT_PERCENT,
  MAX_SPICE_AMOUNT,
  type Recipe,
} from "../model/recipe";
import { calculateCountedGrams, calculateSaltPercent } from "../scaling/salt";
import { scaleIngredientLine, scaleSpiceLine } from "../scaling/scale-line";
import { scaleRecipe } from "../scaling/scale-recipe";
import { recipeSchema } from "../schemas/recipe";
import { listAdjustmentRows } from "./adjustment-rows";
import { toEditableIngredientLine, toEditableSpiceLine } from "./editable-line";

interface AdjustedRecipe {
  recipe: Recipe;
  /** One sentence for the user about each limit that the result ran into. */
  warnings: string[];
}

/**
 * Applies the `adjustments` of a log cooked for `servings` to that log's `recipe`. Only adjusted
 * lines are converted to the base servings, and adjusted salt becomes a new `saltPercent`.
 */
export function applyAdjustmentsToRecipe(
  recipe: Recipe,
  servings: number,
  adjustments: readonly LogAdjustment[],
): AdjustedRecipe {
  const rows = listAdjustmentRows(scaleRecipe(recipe, recipe.baseServings), adjustments);
  const factor = new Fraction(recipe.baseServings, servings);

  const spices = rows.spices.flatMap(({ actual, adjustment }) =>
    actual ? toEditableSpiceLine(adjustment ? scaleSpiceLine(actual, factor) : actual) : [],
  );
  const ingredients = rows.ingredients.flatMap(({ actual, adjustment }) =>
    actual
      ? toEditableIngredientLine(adjustment ? scaleIngredientLine(actual, factor) : actual)
      : [],
  );
  const countedGrams = toAmount(toFraction(calculateCountedGrams(ingredients)).div(factor));
  const saltPercent = rows.salt.adjustment
    ? calculateSaltPercent({ countedGrams, saltGrams: rows.salt.actual })
    : recipe.saltPercent;

  const result = enforceLimits({
    ...recipe,
    spices,
    ingredients,
    saltPercent: saltPercent ?? recipe.saltPercent,
  });
  if (saltPercent === null) {
    result.warnings.push("Salt is unchanged, because no ingredient weight counts toward it.");
  }
  return result;
}

/** Clamps amounts. A list that is empty or too long is only reported, so no line is lost. */
function enforceLimits(recipe: Recipe): AdjustedRecipe {
  const warnings: string[] = [];

  function clampAmount(
    name: string,
    amount: Amount,
    maximum: number,
    formatAmount: (amount: Amount) => string,
  ) {
    if (toFraction(amount).lte(maximum)) return amount;
    warnings.push(`${name} is set to ${formatAmount(String(maximum))}, the most a blend can have.`);
    return String(maximum);
  }

  const clampedRecipe = {
    ...recipe,
    spices: recipe.spices.map((line) => ({
      ...line,
      amount: clampAmount(line.name, line.amount, MAX_SPICE_AMOUNT, (amount) =>
        formatSpiceAmount({ ...line, amount }),
      ),
    })),
    ingredients: recipe.ingredients.map((line) => ({
      ...line,
      grams: clampAmount(line.name, line.grams, MAX_INGREDIENT_GRAMS, formatGrams),
    })),
    saltPercent: clampAmount("Salt", recipe.saltPercent, MAX_SALT_PERCENT, formatPercent),
  };
  const issues = recipeSchema.safeParse(clampedRecipe).error?.issues ?? [];
  warnings.push(...issues.map((issue) => `${issue.message}.`));
  return { recipe: clampedRecipe, warnings };
}
