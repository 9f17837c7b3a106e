import type { Amount } from "../model/amount";
import { SPICE_PHASES, type SpicePhase, type SpiceUnit } from "../model/recipe";
import { getNameKey } from "../name-key";
import { SPICE_ROWS_BY_PHASE } from "./spice-rows";

export interface CatalogSpice {
  name: string;
  color: string;
  phase: SpicePhase;
  /** A usual starting amount, in `unit`. */
  amount: Amount;
  unit: SpiceUnit;
  otherNames: string[];
}

/** Known spices, by phase and then most common first. */
export const SPICE_CATALOG: CatalogSpice[] = SPICE_PHASES.flatMap((phase) =>
  SPICE_ROWS_BY_PHASE[phase].map(([name, color, amount, unit, otherNames]) => ({
    name,
    color,
    phase,
    amount,
    unit,
    otherNames,
  })),
);

const spicesByNameKey = new Map(
  SPICE_CATALOG.flatMap((spice) =>
    [spice.name, ...spice.otherNames].map((name) => [getNameKey(name), spice] as const),
  ),
);

/** Finds the spice whose name, or one of whose other names, is exactly `name`. */
export function findCatalogSpice(name: string): CatalogSpice | undefined {
  return spicesByNameKey.get(getNameKey(name));
}
