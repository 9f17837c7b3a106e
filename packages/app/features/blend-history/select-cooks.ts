import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { RATING_AXES, type RatingAxis } from "@dabba/domain/model/cook-log";

/** The most points that stay distinct on a 320 pt screen. */
const TREND_PAGE_SIZE = 20;

export type PairSide = "base" | "target";
export type CookPair = Record<PairSide, CookSummary>;
export type CookPairIds = Record<PairSide, string>;

/** In alphabetical order. */
export const TREND_AXES = [...RATING_AXES].sort();

export function listRatedAxes(cooks: CookSummary[]): RatingAxis[] {
  return TREND_AXES.filter((axis) => cooks.some((cook) => cook.ratings[axis]));
}

/**
 * Returns one page of `cooks`, which are oldest first. Page 0 has the latest cooks. The last page
 * overlaps the one before it, so that every page is full.
 */
export function selectTrendPage(cooks: CookSummary[], requestedIndex: number) {
  const pageCount = Math.ceil(cooks.length / TREND_PAGE_SIZE);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  const startIndex = Math.max(0, cooks.length - (pageIndex + 1) * TREND_PAGE_SIZE);
  const pageCooks = cooks.slice(startIndex, startIndex + TREND_PAGE_SIZE);
  return {
    pageIndex,
    pageCount,
    pageCooks,
    firstNumber: startIndex + 1,
    lastNumber: startIndex + pageCooks.length,
  };
}

/** Returns the cooks of `ids` if both exist, else the latest two, else null. */
export function selectCookPair(cooks: CookSummary[], ids: CookPairIds | null): CookPair | null {
  const toPair = (base?: CookSummary, target?: CookSummary) => base && target && { base, target };
  const findCook = (id?: string) => cooks.find((cook) => cook.id === id);
  return toPair(findCook(ids?.base), findCook(ids?.target)) ?? toPair(...cooks.slice(-2)) ?? null;
}

/** Sets one side of `pair`. Choosing the other side's cook swaps the two. */
export function replacePairSide(pair: CookPair, side: PairSide, cookId: string): CookPairIds {
  const ids = { base: pair.base.id, target: pair.target.id, [side]: cookId };
  return ids.base === ids.target ? { base: pair.target.id, target: pair.base.id } : ids;
}
