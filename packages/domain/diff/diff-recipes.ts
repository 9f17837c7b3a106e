import type { CookLogContent } from "../model/cook-log";
import type { Recipe } from "../model/recipe";
import { scaleRecipe } from "../scaling/scale-recipe";
import { listLogChanges } from "./diff-cook-logs";
import type { LogChange } from "./log-change";

function toCookLogContent(recipe: Recipe): CookLogContent {
  return { snapshot: scaleRecipe(recipe, recipe.baseServings), adjustments: [], ratings: {} };
}

/** Compares two versions as if each were cooked at its base servings. */
export function diffRecipes(previous: Recipe, current: Recipe): LogChange[] {
  return listLogChanges(toCookLogContent(previous), toCookLogContent(current));
}
