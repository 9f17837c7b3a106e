import { getNameKey } from "@dabba/domain/name-key";
import { and, type Column, type SQL, sql } from "drizzle-orm";

/** Keeps a pasted paragraph within SQLite's expression depth limit. */
const MAX_TERM_COUNT = 32;

/** Requires every word of `search` to match. Blank text gives no condition. */
export function buildSearchCondition(search: string, matchTerm: (term: string) => SQL | undefined) {
  const terms = getNameKey(search).split(" ", MAX_TERM_COUNT).filter(Boolean);
  return and(...terms.map(matchTerm));
}

/** Uses `instr`, which unlike LIKE gives % and _ no meaning. */
export function containsTerm(keyColumn: Column, term: string): SQL {
  return sql`instr(${keyColumn}, ${term}) > 0`;
}
