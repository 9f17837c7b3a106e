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
  // The time and sender of a copied chat message.
  [/^\[[^\]]*\d:\d\d[^\]]*\] [^:]+:/, ""],
  // Bullets, checkboxes and emoji, but not the point of ".5".
  [/^(?:(?!\.\d)[^\p{L}\p{N}("“'‘])+/u, ""],
  [/^(?:step ?\d+\b ?[.:)–—-]?|\(?\d{1,3}(?:\)|\.(?!\d)))/i, ""],
];

/** Removes bullets, list numbers, Markdown and irregular whitespace. */
export function stripMarkup(line: string): string {
  return applyRewrites(line, MARKUP_REWRITES);
}

/** Capitalizes `text` and truncates it to the length of a name. */
export function toLineName(text: string): string {
  const capitalizedText = text.charAt(0).toUpperCase() + text.slice(1, MAX_NAME_LENGTH * 2);
  return Array.from(capitalizedText).slice(0, MAX_NAME_LENGTH).join("").trim();
}
