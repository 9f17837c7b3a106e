import type { CookSummary } from "@dabba/app/data/blend-history/repository";

/** One unrated cook of version 1 for each entry of `overrides`, with ids from "cook-1". */
export function buildCooks(overrides: ArrayLike<Partial<CookSummary>>): CookSummary[] {
  return Array.from(overrides, (override, index) => ({
    id: `cook-${index + 1}`,
    cookNumber: index + 1,
    cookedAt: index,
    versionNumber: 1,
    ratings: {},
    ...override,
  }));
}
