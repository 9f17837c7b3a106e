import Fraction from "fraction.js";
import { type Amount, toAmount } from "../model/amount";

type ParseAmountResult = { ok: true; amount: Amount } | { ok: false; message: string };

const MAX_TEXT_LENGTH = 40;
const INVALID_NUMBER: ParseAmountResult = { ok: false, message: "Type a number, like 2, 1.5 or ½" };

const FRACTION_GLYPH_OR_NUMERATOR = /[¼-¾⅐-⅟]|[⁰¹²³⁴-⁹]+/g;
const FRACTION = /^(?:(\d+)(?: | ?[-‐–] ?))?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
/** The comma is a thousands separator in some countries and a decimal separator in others. */
const AMBIGUOUS_COMMA = /^([1-9]\d{0,2}),(\d{3})$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([, ])\d{3}(?:\1\d{3})*(?:\.\d+)?$/;

/** Parses the text of any numeric field. Bounds are left to the field's schema. */
export function parseAmount(text: string): ParseAmountResult {
  const trimmedText = text.trim();
  if (trimmedText === "") return { ok: false, message: "Enter an amount" };
  if (trimmedText.length > MAX_TEXT_LENGTH) return { ok: false, message: "Type a shorter number" };

  const normalizedText = normalizeNumberText(trimmedText);
  return normalizedText.includes("/")
    ? parseFraction(normalizedText)
    : parseDecimal(normalizedText);
}

function normalizeNumberText(text: string): string {
  // NFKC alone would turn "2½" into "21⁄2".
  const separatedText = text.replace(FRACTION_GLYPH_OR_NUMERATOR, " $&");
  return separatedText.normalize("NFKC").replace(/[⁄∕]/g, "/").replace(/\s+/g, " ").trim();
}

function parseFraction(text: string): ParseAmountResult {
  const [, integer, numerator, denominator] = FRACTION.exec(text) ?? [];
  if (!denominator || Number(denominator) === 0) return INVALID_NUMBER;

  const fraction = new Fraction(`${numerator}/${denominator}`);
  if (integer && fraction.gte(1)) return INVALID_NUMBER;
  return { ok: true, amount: toAmount(fraction.add(integer ?? 0)) };
}

function parseDecimal(text: string): ParseAmountResult {
  const [, beforeComma, afterComma] = AMBIGUOUS_COMMA.exec(text) ?? [];
  if (afterComma) {
    const decimals = afterComma.replace(/0{1,2}$/, "");
    return { ok: false, message: `Type ${beforeComma}${afterComma} or ${beforeComma}.${decimals}` };
  }

  const [, separator] = GROUPED_THOUSANDS.exec(text) ?? [];
  const match = DECIMAL.exec(separator ? text.replaceAll(separator, "") : text);
  if (!match) return INVALID_NUMBER;
  const [, integer, decimals] = match;
  return { ok: true, amount: toAmount(new Fraction(`${integer || 0}.${decimals || 0}`)) };
}
