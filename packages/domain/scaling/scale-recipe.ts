import Fraction from "fraction.js";
import type { Recipe, ScaledRecipe } from "../model/recipe";
import { calculateCountedGrams, calculateSaltGrams } from "./salt";
import { scaleIngredientLine, scaleSpiceLine } from "./scale-line";

/** Converts `recipe` to `servings`. Lines keep their indexes, which adjustments refer to. */
export function scaleRecipe(recipe: Recipe, servings: number): ScaledRecipe {
  const { baseServings, saltPercent } = recipe;
  const factor = new Fraction(servings, baseServings);
  const ingredients = recipe.ingredients.map((line) => scaleIngredientLine(line, factor));
  const countedGrams = calculateCountedGrams(ingredients);

  return {
    servings,
    baseServings,
    saltPercent,
    countedGrams,
    saltGrams: calculateSaltGrams({ countedGrams, saltPercent }),
    spices: recipe.spices.map((line) => scaleSpiceLine(line, factor)),
    ingredients,
    steps: recipe.steps.map(({ text, minutes }) => ({ text, minutes })),
  };
}
