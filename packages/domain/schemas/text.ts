import { z } from "zod";
import { formatCount } from "../format-count";

export function formatMaxLengthMessage(maxLength: number): string {
  return `Use ${formatCount(maxLength, "character")} or fewer`;
}

/** The rule for trimmed text of up to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, formatMaxLengthMessage(maxLength));
}
