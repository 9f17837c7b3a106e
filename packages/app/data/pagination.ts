/** About two screens of rows, so that the first page renders as fast as a short list. */
export const PAGE_SIZE = 12;

export interface Page<Item, Cursor> {
  items: Item[];
  /** The sort key of the last item, or null on the last page. */
  nextCursor: Cursor | null;
}

/** Splits the result of a query limited to `PAGE_SIZE + 1`; the extra row signals another page. */
export function splitPage<Row>(rows: Row[]): Page<Row, Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1) ?? null) : null };
}
