import { filterByName } from "../catalog/filter-by-name";
import { createNameMatcher } from "../catalog/name-matcher";
import { INGREDIENT_ROWS } from "./ingredient-rows";
import type { IngredientUnit } from "./ingredient-units";

const MAX_SUGGESTION_COUNT = 8;
const NAMES_NOT_COUNTED_FOR_SALT = ["Oil", "Ghee"];

const INGREDIENTS = INGREDIENT_ROWS.map(([name, cupGrams, piece, otherNames, canGrams]) => ({
  name,
  otherNames,
  cupGrams,
  canGrams: canGrams ?? null,
  piece: piece && { grams: piece[0], singular: piece[1], plural: piece[2] ?? `${piece[1]}s` },
}));

const matchName = createNameMatcher(INGREDIENTS);

/** Finds the typical weights for `name`. Text from a comma or parenthesis on is ignored. */
export function matchIngredient(name: string) {
  return matchName(name.replace(/[,(].*|\s(?:for|to)\s.*/i, ""));
}

export function getDefaultCountsForSalt(name: string): boolean {
  return !NAMES_NOT_COUNTED_FOR_SALT.includes(matchIngredient(name)?.item.name ?? "");
}

export interface IngredientSuggestion {
  name: string;
  /** "piece" for an ingredient that is usually counted, else "g". */
  unit: IngredientUnit;
  countsForSalt: boolean;
}

/** Suggests ingredients for `query`. An empty query lists the most common ones. */
export function suggestIngredients(query: string): IngredientSuggestion[] {
  return filterByName(INGREDIENTS, query)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, piece }) => ({
      name,
      unit: piece ? "piece" : "g",
      countsForSalt: getDefaultCountsForSalt(name),
    }));
}
