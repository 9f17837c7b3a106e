import { customAlphabet } from "nanoid";

const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 16;
const CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${CODE_LENGTH}}$`);

/** Returns a code of 80 random bits in its stored form: upper case, no separators. */
export const generateRestoreCode = customAlphabet(CROCKFORD_ALPHABET, CODE_LENGTH);

/** Groups a stored code in fours for display. */
export function formatRestoreCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, "$&-");
}

/**
 * Converts a typed or pasted code to its stored form, or returns `undefined` if it cannot be one.
 * Crockford base32 decodes O as 0, and I and L as 1.
 */
export function parseRestoreCode(input: string): string | undefined {
  const code = input
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replaceAll("O", "0")
    .replace(/[IL]/g, "1");
  return CODE_PATTERN.test(code) ? code : undefined;
}
