import { getNameKey } from "../name-key";
import { findCatalogSpice } from "./spice-catalog";

/** Mid-tones that show on both themes and differ from the common spices' colours. */
const FALLBACK_COLORS = [
  "#B5646B",
  "#8A6FA0",
  "#4F8C86",
  "#C47F5A",
  "#7C8A3C",
  "#9C5478",
  "#5F7FA3",
  "#A8913A",
] as const;

/** Returns a `#RRGGBB` colour: the catalog's, or one derived from the name key if unknown. */
export function getSpiceColor(name: string): string {
  const spice = findCatalogSpice(name);
  if (spice) return spice.color;

  let hash = 0;
  for (const character of getNameKey(name)) {
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  }
  return FALLBACK_COLORS[hash % FALLBACK_COLORS.length] ?? FALLBACK_COLORS[0];
}
