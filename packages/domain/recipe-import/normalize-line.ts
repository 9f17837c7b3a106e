import { MAX_NAME_LENGTH } from "../model/recipe";

export type Rewrite = [pattern: RegExp, replacement: string];

export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, rewrite) => result.replace(...rewrite), text).trim();
}

const MARKUP_REWRITES: Rewrite[] = [
  [/[\u00AD\u200B\u200E\u200F\u2060]|\*+|__/g, ""],
  [/[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu, " "],
  [/\[([^[\]]*)\]\([^()]*\)/g, "$1"],
  [/^\W*\[x\]/i, ""],
  // Bullets, checkboxes and emoji, but not the point of ".5".
  [/^(?:(?!\.\d)[^\p{L}\p{N}("“'‘])+/u, ""],
  [/^(?:step ?\d+\b ?[.:)–—-]?|\(?\d{1,3}(?:\)|\.(?!\d)))/i, ""],
];

/** Removes bullets, list numbers, Markdown and irregular whitespace. */
export function stripMarkup(line: string): string {
  return applyRewrites(line, MARKUP_REWRITES);
}

const NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const NUMBER_WORD = new RegExp(`\\b(${NUMBER_WORDS.join("|")})\\b(?![ -]spice)`, "gi");

const NUMBER_REWRITES: Rewrite[] = [
  [/[⁄∕]/g, "/"],
  [/[‐-―−~〜]/g, "-"],
  [/(\d) ?\/ ?(?=\d)/g, "$1/"],
  // "1-1/2" is a mixed number, and "1/2-3/4" a range.
  [/(?<![\d/])(\d+)-(?=\d\/\d)/g, "$1 "],
  [/(\d) and (?:a |1[ -])?half\b/gi, "$1 1/2"],
  [/(\d) ?(?:and|&|\+) *(?=\d\/\d)/gi, "$1 "],
  [/(\/\d)(?:th|rd)\b/gi, "$1"],
  [/(\d)-to-/gi, "$1 to "],
  [/(\d) ?(?:["”]|''|′′)/g, "$1 inch "],
  [/(\d) ?[x×] ?(?=\d)/gi, "$1 x "],
  // parse-ingredient finds a measurement only between spaces: "300g/10oz".
  [/(\d)-?(?=[a-z])/gi, "$1 "],
  [/([a-z.])\/(?=\d)/gi, "$1 / "],
  [/ {2,}/g, " "],
];

/** Rewrites numbers as ASCII digits, separate from their units. Decimal commas are kept. */
export function normalizeNumbers(text: string): string {
  const asciiText = text
    .replace(/(\p{Nd})(?=\p{No})/gu, "$1 ")
    .normalize("NFKC")
    .replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1));
  return applyRewrites(asciiText, NUMBER_REWRITES);
}

/** Capitalizes `text` and truncates it to the length of a name. */
export function toLineName(text: string): string {
  const capitalizedText = text.charAt(0).toUpperCase() + text.slice(1, MAX_NAME_LENGTH * 2);
  return Array.from(capitalizedText).slice(0, MAX_NAME_LENGTH).join("").trim();
}
