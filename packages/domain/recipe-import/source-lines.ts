import { stripMarkup } from "./normalize-line";

/** A shorter line was ended by its author, not by wrapping. */
const MIN_WRAPPED_LENGTH = 55;

export interface SourceLine {
  sourceText: string;
  /** Without markup. */
  text: string;
}

/** Returns the non-blank lines of `text`. */
export function splitIntoLines(text: string): SourceLine[] {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.trim())
    .filter((sourceText) => sourceText !== "")
    .map((sourceText) => ({ sourceText, text: stripMarkup(sourceText) }));
}

export function joinLines(first: SourceLine, second: SourceLine): SourceLine {
  return {
    sourceText: `${first.sourceText}\n${second.sourceText}`,
    text: `${first.text} ${second.text}`.trim(),
  };
}

/** Detects a line that continues the unfinished sentence of the line above. */
export function isContinuation(previousLine: SourceLine, line: SourceLine): boolean {
  const isUnfinished =
    previousLine.text.length >= MIN_WRAPPED_LENGTH && !/[.!?:)]/.test(previousLine.text.slice(-1));
  const hasMarker = !line.sourceText.startsWith(line.text.slice(0, 2).trim());
  return isUnfinished && !hasMarker && /^[\p{Ll}\d(]/u.test(line.text);
}
