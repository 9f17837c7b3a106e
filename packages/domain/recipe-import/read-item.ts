import type { StockSpice } from "../catalog/suggest-spices";
import { toFraction } from "../model/amount";
import { matchIngredient } from "../unit-conversion/ingredient-table";
import type { Measure } from "./extract-measures";
import { isSalt, matchSpice } from "./item-name";
import type { ParsedItem } from "./parse-item";
import { readIngredient } from "./read-ingredient";
import { readSpice } from "./read-spice";
import type { LineOutcome } from "./review";

const TEMPERING = /\b(?:ta[dr]h?ka|temper(?:ing)?|chh?(?:au|o)nk|[bv]agh?aa?r|phodni)\b/i;
const GARNISH = /\bgarnish|\b(?:to|for) serv|\btopping/i;
const FRESH_FORM =
  /\b(?:fresh|green|chopped|minced|sliced|diced|grated|slit|garnish\w*|chill?ies|peppers|cilantro|coriander leaves)\b/i;
const DRIED_FORM = /\b(?:dried|dry|ground|powder(?:ed)?|seeds?|flakes)\b/i;
const SPICE_MIX = /\b(?:masala|spices?|seasoning)(?: powder| mix| blend)?$/i;

/** Reads a line of the ingredient list, under the group heading `heading`. */
export function readItem(
  item: ParsedItem,
  heading: string,
  stock: readonly StockSpice[],
): LineOutcome {
  if (isSalt(item.name) && !item.hasMultipleItems) return { kind: "notImported", reason: "salt" };
  if (item.name === "") return readIngredient({ ...item, doubt: "unknownName" }, false);

  const context = `${heading} ${item.note}`;
  const kind = classifyItem(item);
  if (kind === "ingredient") return readIngredient(item, GARNISH.test(context));
  const doubt = item.doubt ?? (kind === "possibleSpice" ? "unknownName" : null);
  return readSpice({ ...item, doubt }, { stock, isTempering: TEMPERING.test(context) });
}

function classifyItem({ name, note, measures: [measure] }: ParsedItem) {
  const spice = matchSpice(name, note);
  const ingredient = matchIngredient(name);
  if (spice && ingredient) {
    if (spice.isExact !== ingredient.isExact) return spice.isExact ? "spice" : "ingredient";
    // "1 tsp chilli" is a spice, and "2 chillies" or "1 tbsp chopped coriander" an ingredient.
    const isFresh = FRESH_FORM.test(`${name} ${note}`) || (measure && !isSpiceSized(measure));
    return isFresh && !DRIED_FORM.test(name) ? "ingredient" : "spice";
  }
  if (ingredient) return "ingredient";
  if (spice?.isExact || SPICE_MIX.test(name)) return "spice";
  if (!measure || !isSpiceSized(measure)) return "ingredient";
  if (spice) return "spice";
  return measure.unit === "tsp" || measure.unit === "pinch" || DRIED_FORM.test(name)
    ? "possibleSpice"
    : "ingredient";
}

function isSpiceSized({ amount, unit, isImprecise }: Measure): boolean {
  if (unit === "g" || unit === "ml") return toFraction(amount).lt(10);
  return unit === "pinch" || unit === "tsp" || (unit === "tbsp" && !isImprecise);
}
