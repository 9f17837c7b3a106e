import { applyRewrites, type Rewrite } from "./normalize-line";

const ONES = "one|two|three|four|five|six|seven|eight|nine";
const TEENS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen";
const TENS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety";
const WORD_VALUES = new Map([
  ...`${ONES}|${TEENS}`.split("|").map((word, index) => [word, index + 1] as const),
  ...TENS.split("|").map((word, index) => [word, (index + 2) * 10] as const),
]);
const BELOW_HUNDRED = `(?:${TENS})(?:[ -](?:${ONES}))?|${TEENS}|${ONES}`;
const HUNDREDS = `(?:(?:a|${ONES}) )?hundred(?: (?:and )?(?:${BELOW_HUNDRED}))?`;
const SPELLED_NUMBER = new RegExp(`\\b(?:${HUNDREDS}|${BELOW_HUNDRED})\\b(?![ -]spice)`, "gi");

const NUMBER_REWRITES: Rewrite[] = [
  [/[⁄∕]/g, "/"],
  [/[‐-―−~〜]/g, "-"],
  [/(\d) ?\/ ?(?=\d)/g, "$1/"],
  // "1-1/2" is a mixed number, and "1/2-3/4" a range.
  [/(?<![\d/])(\d+)-(?=\d\/\d)/g, "$1 "],
  // "1.1/2" is one too, except at the start of a line, where "1." can be a list number.
  [/([ :-]\d)\.(?=\d\/\d)/g, "$1 "],
  [/\b([13])[ -](?:quarter|fourth)s?\b/gi, "$1/4"],
  [/\b([12])[ -]thirds?\b/gi, "$1/3"],
  [/(\d) (?:and|n|&) (?:a |1[ -])?half\b/gi, "$1 1/2"],
  [/(\d) (?:and|n|&) (?:a )?quarter\b/gi, "$1 1/4"],
  [/(\d) ?(?:and|n|&|\+) *(?=\d\/\d)/gi, "$1 "],
  [/(\/\d)(?:(?:th|rd)\b)?(?: (?:of )?an?(?= ))?/gi, "$1"],
  [/(\d)- ?to[ -]/gi, "$1 to "],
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
    .replace(SPELLED_NUMBER, (phrase) => String(parseSpelledNumber(phrase)));
  return applyRewrites(asciiText, NUMBER_REWRITES);
}

function parseSpelledNumber(phrase: string): number {
  let value = 0;
  for (const word of phrase.toLowerCase().split(/[ -]/)) {
    value = word === "hundred" ? (value || 1) * 100 : value + (WORD_VALUES.get(word) ?? 0);
  }
  return value;
}
