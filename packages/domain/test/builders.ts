import type { CookLogContent, LogAdjustment } from "../model/cook-log";
import type { IngredientLine, Recipe, SpiceLine, Step } from "../model/recipe";
import type { SpiceStock } from "../model/stock";
import { scaleRecipe } from "../scaling/scale-recipe";

export function buildSpiceLine(overrides: Partial<SpiceLine> = {}): SpiceLine {
  return { name: "Cumin", amount: "1", unit: "tsp", phase: "powder", stockId: null, ...overrides };
}

export function buildIngredientLine(overrides: Partial<IngredientLine> = {}): IngredientLine {
  return { name: "Onion", grams: "300", countsForSalt: true, ...overrides };
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  return { text: "Fry the onion", minutes: 10, ...overrides };
}

/** By default: 2 servings, 1 tsp of cumin, 300 g of onion, 1% salt and no steps. */
export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    baseServings: 2,
    saltPercent: "1",
    spices: [buildSpiceLine()],
    ingredients: [buildIngredientLine()],
    steps: [],
    ...overrides,
  };
}

type CookLogOverrides = Partial<Recipe & Omit<CookLogContent, "snapshot"> & { servings: number }>;

/** A cook of `buildRecipe(overrides)`, at its base servings by default. */
export function buildCookLogContent({
  servings,
  adjustments = [],
  ratings = {},
  ...overrides
}: CookLogOverrides = {}): CookLogContent {
  const recipe = buildRecipe(overrides);
  return { snapshot: scaleRecipe(recipe, servings ?? recipe.baseServings), adjustments, ratings };
}

/** A null `lineIndex` adds a line, and null `overrides` omit one. */
export function buildSpiceAdjustment(
  lineIndex: number | null,
  overrides: Partial<SpiceLine> | null,
): LogAdjustment {
  const line = overrides && buildSpiceLine(overrides);
  return { id: `spice-${lineIndex ?? line?.name}`, target: "spice", lineIndex, line };
}

/** A null `lineIndex` adds a line, and null `overrides` omit one. */
export function buildIngredientAdjustment(
  lineIndex: number | null,
  overrides: Partial<IngredientLine> | null,
): LogAdjustment {
  const line = overrides && buildIngredientLine(overrides);
  return { id: `ingredient-${lineIndex ?? line?.name}`, target: "ingredient", lineIndex, line };
}

export function buildSaltAdjustment(saltGrams: string): LogAdjustment {
  return { id: "salt", target: "salt", saltGrams };
}

/** The `id` defaults to the name. */
export function buildSpiceStock({
  name = "Cumin",
  ...overrides
}: Partial<SpiceStock> = {}): SpiceStock {
  return { id: name, name, inStock: true, openedOn: null, note: null, ...overrides };
}
