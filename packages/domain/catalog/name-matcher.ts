import { groupBy } from "../group-by";
import { getNameKey } from "../name-key";
import type { NamedItem } from "./filter-by-name";

const CANONICAL_WORDS = new Map(
  Object.entries({
    cardamom: ["cardamon", "cardomom"],
    chilli: ["chili", "chile", "chilly", "chilie", "chillie"],
    cinnamon: ["cinamon"],
    coriander: ["corriander"],
    cumin: ["cummin"],
    dal: ["daal", "dhal", "dahl"],
    dried: ["dry"],
    ground: ["powder", "powdered"],
    leaf: ["leave"],
    turmeric: ["tumeric"],
    yogurt: ["yoghurt"],
  }).flatMap(([word, variants]) => variants.map((variant) => [variant, word] as const)),
);

/** Splits `text` into lowercase singular words in one spelling: "Chilies" gives "chilli". */
export function splitIntoWords(text: string): string[] {
  return (getNameKey(text).match(/[\p{L}\p{M}]+/gu) ?? []).map((word) => {
    const singular = word.replace(/(o|ch|sh)es$|([^s])s$/, "$1$2");
    return CANONICAL_WORDS.get(singular) ?? singular;
  });
}

/** Words for size, quality and preparation, which do not change what a name refers to. */
const DESCRIPTOR_WORDS = new Set(
  splitIntoWords(`a an the of and some few about approx each total optional x
    small medium med large big size sized long fat whole half seed pod root piece strand blade
    fresh freshly ripe raw organic good quality plain pure frozen canned tinned mild sweet hot warm cold
    red white yellow brown green boneless skinless bone in skin on lean
    fine finely coarse coarsely roughly thinly lightly broken cracked crushed toasted roasted
    chopped diced sliced minced grated cubed peeled pureed halved quartered slit beaten melted`),
);

/** A longer note is a remark, such as "toast it first if you have whole seeds". */
const MAX_NOTE_WORD_COUNT = 4;

interface NameMatch<Item> {
  item: Item;
  /** False when only the last word is accounted for: "cherry tomatoes" is some kind of tomato. */
  isExact: boolean;
}

/**
 * Creates a lookup for names as recipes write them, in any word order and with descriptors.
 * `note` may complete a name, as in "coriander" with "seeds", but never prevents a match.
 */
export function createNameMatcher<Item extends NamedItem>(items: Item[]) {
  const candidates = items.flatMap((item) =>
    [item.name, ...item.otherNames].map((name) => ({ item, words: splitIntoWords(name) })),
  );
  const candidatesByKeyword = groupBy(candidates, ({ words }) => words.find(isKeyword));

  return (name: string, note = ""): NameMatch<Item> | undefined => {
    const nameWords = splitIntoWords(name);
    const noteWords = splitIntoWords(note);
    const allWords =
      noteWords.length > MAX_NOTE_WORD_COUNT ? nameWords : [...nameWords, ...noteWords];
    const keywords = nameWords.filter(isKeyword);
    let bestMatch: NameMatch<Item> | undefined;
    let bestScore = 0;

    for (const { item, words } of keywords.flatMap((word) => candidatesByKeyword.get(word) ?? [])) {
      if (!words.every((word) => allWords.includes(word))) continue;
      if (!words.includes(keywords.at(-1) ?? "")) continue;
      const isExact = keywords.every((word) => words.includes(word));
      // Ranks by exactness, then by words of the name, then by words of the note.
      const nameWordCount = words.filter((word) => nameWords.includes(word)).length;
      const score = Number(isExact) * 100 + nameWordCount * 10 + words.length;
      if (score <= bestScore) continue;
      bestMatch = { item, isExact };
      bestScore = score;
    }
    return bestMatch;
  };
}

/** Takes a word from `splitIntoWords`. */
export function isKeyword(word: string): boolean {
  return !DESCRIPTOR_WORDS.has(word);
}
