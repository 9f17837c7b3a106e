import type { Database } from "@dabba/app/db/database";
import { useDatabase } from "@dabba/app/provider/database";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Page } from "./pagination";

/** The key prefix of every query over blends and logs, which embed each other's data. */
export const NOTEBOOK_KEY = ["notebook"] as const;

/**
 * Refetches the queries under `queryKey` that are enabled and marks the others stale. Results that
 * nothing observes are removed, so a screen opened later never starts from outdated data.
 */
export function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.invalidateQueries({ queryKey });
}

/**
 * Reads only while the calling screen is focused, so a write refetches one screen and the others
 * refetch when they are shown again. It sets `enabled` and not `subscribed`, because an unsubscribed
 * query is garbage collected and its screen would lose its form state or scroll position.
 */
export function useNotebookQuery<Result>(
  key: QueryKey,
  read: (database: Database) => Promise<Result>,
  { keepsPreviousData = false } = {},
) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...NOTEBOOK_KEY, ...key],
    queryFn: () => read(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: useIsFocused(),
  });
}

/** The paged form of `useNotebookQuery`. `data` is one flat list, kept while a new key loads. */
export function useNotebookList<Item, Cursor>(
  key: QueryKey,
  readPage: (database: Database, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  const database = useDatabase();
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, { cursor: Cursor | null }>({
    queryKey: [...NOTEBOOK_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam.cursor),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item, unknown>>): Item[] {
  return pages.flatMap((page) => page.items);
}
