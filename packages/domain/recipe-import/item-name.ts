import { createNameMatcher, isKeyword, splitIntoWords } from "../catalog/name-matcher";
import { SPICE_CATALOG } from "../catalog/spice-catalog";
import { matchIngredient } from "../unit-conversion/ingredient-table";
import { applyRewrites, type Rewrite, toLineName } from "./normalize-line";

export const matchSpice = createNameMatcher(SPICE_CATALOG);

const PARENTHETICAL = /\([^)]*\)*|\[[^\]]*\]?/g;
const LEADING_FILLER =
  /^(?:[ ,.:/)+-]|(?:or|more|less|of|x|an?|to|each|plus|little|sized?|pieces?|pcs?|knob|cans?|tins?|jars?|pack\w*|bags?)\b)+/i;
const CLAUSE_BOUNDARY = new RegExp(
  `[,;:]|\\. | - | (?=(?:${[
    "for|to|with|without|no|in|from|as|such|like|if|plus|per|about|optional|preferably|adjust|divided",
    "of (?:your|any|choice)|or (?:to|as|more|less)|cut|drained|rinsed|washed|soaked|\\w+ly \\w+ed",
    "(?:chopped|diced|sliced|minced|grated|crushed|cubed|peeled|melted|whisked|slit)(?= and| or| into| \\w+ly|,|$)",
  ].join("|")})\\b)`,
  "i",
);
const NAME_REWRITES: Rewrite[] = [
  [/[ \p{S}\p{C}]+|\uFE0F/gu, " "],
  [/^(?:\w+ )?salt (?:and|&) /i, ""],
  [/(?:[ .)/-]|\b(?:of|or|and)\b)+$/i, ""],
];
const SIZE_REMARK = /(?:, |\()(small|large|big)(?: sized?)? ?(?:[,)]|$)/i;
/** "1 tsp each cumin and fennel". */
const SHARED_AMOUNT = /^ *each\b.*(?:&| and )/i;
/** Words in Arabic or an Indic script, which video descriptions put beside the English name. */
const TRANSLATION = / ?[\u0600-\u0DFF]+/g;
/** Known names that can also qualify the noun of a later alternative: "chicken or beef stock". */
const QUALIFIER = /^(?:chicken|beef|lamb|fish|coconut|mustard|sesame|peanut|almond|rice)$/i;

export interface ItemName {
  /** The first of any alternatives, without remarks. */
  name: string;
  /** The remarks, which can name a form: "coriander (seeds)". */
  note: string;
  hasMultipleItems: boolean;
}

export function isSalt(name: string): boolean {
  return /\b(?:salt|namak)(?: flakes)? *$/i.test(name) && !matchSpice(name)?.isExact;
}

export function isKnownName(name: string): boolean {
  return isSalt(name) || Boolean(matchSpice(name)?.isExact || matchIngredient(name)?.isExact);
}

/** Parses what is left of a line once its measures are removed. */
export function parseItemName(description: string): ItemName {
  const text = description
    .replace(PARENTHETICAL, " ")
    .replace(LEADING_FILLER, "")
    .replace(/\bbone in\b/i, "bone-in")
    .trim();
  const clauses = text.split(CLAUSE_BOUNDARY);
  // In "boneless, skinless chicken", the name does not end at the first comma.
  const nameLength = clauses.findIndex(hasKeyword) + 1;
  const nameText = removeTranslation(clauses.slice(0, nameLength).join(" "));
  const name = selectFirstAlternative(applyRewrites(nameText, NAME_REWRITES));
  const [, size] = SIZE_REMARK.exec(description) ?? [];

  return {
    name: toLineName((size ? `${size} ${name}` : name).toLowerCase()),
    note: [...clauses.slice(nameLength), ...(description.match(PARENTHETICAL) ?? [])].join(" "),
    hasMultipleItems: SHARED_AMOUNT.test(description) || hasMultipleKnownNames(text),
  };
}

/** Detects "cumin and fennel", but not "ginger and garlic paste". */
function hasMultipleKnownNames(text: string): boolean {
  const parts = text.split(/[,;&+]| and /i);
  if (parts.length === 1 || matchIngredient(parts.join(" "))?.isExact) return false;
  return parts.filter(isKnownName).length > 1;
}

function hasKeyword(text: string): boolean {
  return splitIntoWords(text).some(isKeyword);
}

function removeTranslation(name: string): string {
  const remainingText = name.replace(TRANSLATION, "");
  return remainingText !== name && hasKeyword(remainingText) ? remainingText : name;
}

function selectFirstAlternative(name: string): string {
  const [first = "", ...others] = name.split(/ (?:and\/)?or | ?\/ ?/i);
  const last = others.at(-1);
  if (!last) return first;
  const isPlural = /[^s]s$/i.test(first);
  const isComplete =
    isPlural || ((matchSpice(first) || matchIngredient(first)) && !QUALIFIER.test(first));
  return isComplete ? first : [first, ...last.split(" ").slice(1)].join(" ");
}
