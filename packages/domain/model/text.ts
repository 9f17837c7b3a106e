import { z } from "zod";
import { formatCount } from "../format-count";

/** Counts Unicode code points, as zod's length checks do. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function formatMaxLengthMessage(maxLength: number): string {
  return `Use ${formatCount(maxLength, "character")} or fewer`;
}

/** The rule for trimmed text of up to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, formatMaxLengthMessage(maxLength));
}
