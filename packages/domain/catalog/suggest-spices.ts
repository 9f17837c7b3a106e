import type { SpiceLine, SpicePhase } from "../model/recipe";
import { filterByName } from "./filter-by-name";
import { findCatalogSpice, SPICE_CATALOG } from "./spice-catalog";

const MAX_SUGGESTION_COUNT = 8;

export interface StockSpice {
  id: string;
  name: string;
  inStock: boolean;
}

/** A complete spice line with its usual amount, unit and phase. */
export interface SpiceSuggestion extends SpiceLine {
  /** Null when the spice is not registered in stock. */
  inStock: boolean | null;
  otherNames: string[];
}

function createSuggestion(name: string, phase: SpicePhase, item?: StockSpice): SpiceSuggestion {
  const spice = findCatalogSpice(name);
  return {
    name,
    amount: spice?.amount ?? "1",
    unit: spice?.unit ?? "tsp",
    phase: spice?.phase ?? phase,
    stockId: item?.id ?? null,
    inStock: item?.inStock ?? null,
    otherNames: spice ? [spice.name, ...spice.otherNames].filter((other) => other !== name) : [],
  };
}

function listUnstockedSpices(stock: readonly StockSpice[]) {
  const stockedSpices = new Set(stock.map((item) => findCatalogSpice(item.name)));
  return SPICE_CATALOG.filter((spice) => !stockedSpices.has(spice));
}

/** Suggests the catalog names that match `query` and are not in `stock` under any name. */
export function suggestStockNames(query: string, stock: readonly StockSpice[]): string[] {
  return filterByName(listUnstockedSpices(stock), query)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((spice) => spice.name);
}

/**
 * Suggests spices for `query`: stock first, then the catalog's spices that are not in stock under
 * any name. Among equal matches, those usual in `phase` come first. An empty query lists only those.
 */
export function suggestSpices(
  query: string,
  stock: readonly StockSpice[],
  phase: SpicePhase,
): SpiceSuggestion[] {
  const groups = [
    stock.map((item) => createSuggestion(item.name, phase, item)),
    listUnstockedSpices(stock).map((spice) => createSuggestion(spice.name, phase)),
  ];

  return groups
    .flatMap((group) => {
      const inPhase = group.filter((suggestion) => suggestion.phase === phase);
      if (query.trim() === "") return inPhase;
      const inOtherPhases = group.filter((suggestion) => suggestion.phase !== phase);
      return filterByName([...inPhase, ...inOtherPhases], query);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}
