import type { Recipe } from "../model/recipe";
import { sortSpicesByPhase } from "./group-spices-by-phase";

function serializeRecipe(recipe: Recipe): string {
  return JSON.stringify([
    recipe.baseServings,
    recipe.saltPercent,
    sortSpicesByPhase(recipe.spices).map((line) => [line.name, line.amount, line.unit, line.phase]),
    recipe.ingredients.map((line) => [line.name, line.grams, line.countsForSalt]),
    recipe.steps.map((step) => [step.text, step.minutes]),
  ]);
}

/** Compares what the user can see, so `stockId` and order across phases do not count. */
export function isSameRecipe(left: Recipe, right: Recipe): boolean {
  return serializeRecipe(left) === serializeRecipe(right);
}
