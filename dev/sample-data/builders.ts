import { findCatalogSpice } from "@dabba/domain/catalog/spice-catalog";
import type { SpiceLine } from "@dabba/domain/model/recipe";
import { subDays } from "date-fns/subDays";

/** A line of a catalog spice, by default in its usual amount, unit and phase. */
export function buildCatalogLine(name: string, overrides: Partial<SpiceLine> = {}): SpiceLine {
  const spice = findCatalogSpice(name);
  if (!spice) throw new Error(`The spice catalog has no entry named ${name}`);
  const { amount, unit, phase } = spice;
  return { name, amount, unit, phase, stockId: null, ...overrides };
}

/** Returns 18:40 local time, `dayCount` days before `now`. */
export function getPastEvening(now: number, dayCount: number): number {
  return subDays(now, dayCount).setHours(18, 40, 0, 0);
}
