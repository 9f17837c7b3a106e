import Fraction from "fraction.js";
import { formatAmountInput } from "../amounts/format-amount";
import { groupBy } from "../group-by";
import { type Amount, sumAmounts, toAmount, toFraction } from "../model/amount";
import type { ScaledSpiceLine, SpiceLine, SpiceUnit } from "../model/recipe";
import { getNameKey } from "../name-key";

interface SpiceTotal {
  key: string;
  name: string;
  amount: Amount;
}

export interface SpiceShare {
  key: string;
  name: string;
  grams: Amount;
  /** From 0 to 1. */
  fraction: number;
}

export interface SpiceShares {
  /** Largest first; ties keep list order. */
  shares: SpiceShare[];
  totalGrams: Amount;
  /** Lines in pieces, which have no gram equivalent. */
  pieces: SpiceTotal[];
}

const GRAM_EQUIVALENTS: Record<Exclude<SpiceUnit, "piece">, Amount> = {
  tsp: "2",
  tbsp: "6",
  g: "1",
  pinch: "3/10",
};

function sumByName(lines: Pick<SpiceLine, "name" | "amount">[]): SpiceTotal[] {
  const linesByKey = groupBy(lines, (line) => getNameKey(line.name));
  return Array.from(linesByKey, ([key, group]) => ({
    key,
    name: group[0].name,
    amount: sumAmounts(group.map((line) => line.amount)),
  }));
}

function sumPieces(spices: readonly SpiceLine[]): SpiceTotal[] {
  return sumByName(spices.filter((line) => line.unit === "piece"));
}

/** Calculates each spice's share by gram equivalent, summing a name across phases. */
export function calculateSpiceShares(spices: readonly SpiceLine[]): SpiceShares {
  const linesInGrams = spices.flatMap(({ name, amount, unit }) =>
    unit === "piece"
      ? []
      : { name, amount: toAmount(toFraction(amount).mul(GRAM_EQUIVALENTS[unit])) },
  );
  const totalGrams = sumAmounts(linesInGrams.map((line) => line.amount));
  const shares = sumByName(linesInGrams)
    .sort((left, right) => toFraction(right.amount).compare(left.amount))
    .map(({ key, name, amount }) => ({
      key,
      name,
      grams: amount,
      fraction: toFraction(amount).div(totalGrams).valueOf(),
    }));

  return { shares, totalGrams, pieces: sumPieces(spices) };
}

/** Formats a share's `fraction` as "30%". A partial share never reads 0% or 100%. */
export function formatSharePercent(fraction: number): string {
  const percent = new Fraction(fraction).mul(100).round().valueOf();
  if (percent === 0) return "< 1%";
  if (percent === 100 && fraction < 1) return "> 99%";
  return `${percent}%`;
}

/** Lists the lines in pieces as the cook counts them: "Green cardamom 4, Bay leaf 1". */
export function formatPieces(spices: readonly ScaledSpiceLine[]): string {
  const roundedLines = spices.map((line) => ({ ...line, amount: line.roundedAmount }));
  return sumPieces(roundedLines)
    .map(({ name, amount }) => `${name} ${formatAmountInput(amount, "piece")}`)
    .join(", ");
}
