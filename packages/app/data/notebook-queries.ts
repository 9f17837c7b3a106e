import type { Database } from "@dabba/app/db/database";
import { useDatabase } from "@dabba/app/provider/database";
import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useCallback } from "react";
import type { Page } from "./pagination";
import { useFocusedRefetch } from "./use-focused-refetch";

/** The key prefix of every query over blends and logs, which embed each other's data. */
export const NOTEBOOK_KEY = ["notebook"] as const;

/** One read of the database, and the key under which its result is cached. */
export interface DatabaseQuery<Result> {
  queryKey: QueryKey;
  read: (database: Database) => Promise<Result>;
}

export function defineNotebookQuery<Result>(
  key: QueryKey,
  read: DatabaseQuery<Result>["read"],
): DatabaseQuery<Result> {
  return { queryKey: [...NOTEBOOK_KEY, ...key], read };
}

/**
 * Refetches the queries under `queryKey` that are enabled and marks the others stale. Results that
 * nothing observes are removed, so a screen opened later never starts from outdated data. A read in
 * progress is cancelled, because it may have started before the write.
 */
export function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}

interface NotebookQueryOptions<Result> {
  keepsPreviousData?: boolean;
  /** Takes the result from another query's, which makes the first read unnecessary. */
  findCachedResult?: (queryClient: QueryClient) => Result | undefined;
}

export function useNotebookQuery<Result>(
  { queryKey, read }: DatabaseQuery<Result>,
  { keepsPreviousData = false, findCachedResult }: NotebookQueryOptions<Result> = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useQuery<Result>({
    queryKey,
    queryFn: () => read(database),
    initialData: () => findCachedResult?.(queryClient),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: useFocusedRefetch(queryKey),
  });
}

/** The paged form of `useNotebookQuery`. `data` is one flat list, kept while a new key loads. */
export function useNotebookList<Item, Cursor>(
  key: QueryKey,
  readPage: (database: Database, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const queryKey = [...NOTEBOOK_KEY, ...key];
  const query = useInfiniteQuery<
    Page<Item, Cursor>,
    Error,
    Item[],
    QueryKey,
    { cursor: Cursor | null }
  >({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, pageParam.cursor),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useFocusedRefetch(queryKey),
  });

  const { refetch, fetchNextPage } = query;
  const queryHash = hashKey(queryKey);
  const loadNextPage = useCallback(async () => {
    const isInvalidated = () => queryClient.getQueryCache().get(queryHash)?.state.isInvalidated;
    // Appending a page to invalidated ones would mark all of them as fresh.
    if (isInvalidated()) await refetch({ cancelRefetch: false });
    if (!isInvalidated()) await fetchNextPage({ cancelRefetch: false });
  }, [queryClient, queryHash, refetch, fetchNextPage]);

  return { query, loadNextPage };
}

/** Returns the items of the cached lists under `key` that no write has invalidated. */
export function listCachedItems<Item>(queryClient: QueryClient, key: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item, unknown>>>({
      queryKey: [...NOTEBOOK_KEY, ...key],
      predicate: ({ state }) => !state.isInvalidated,
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Returns a function that caches the results of `queries`. A failed read is left to its screen. */
export function usePrefetch() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return async (...queries: DatabaseQuery<unknown>[]) => {
    await Promise.allSettled(
      queries.map(({ queryKey, read }) =>
        queryClient.query({ queryKey, queryFn: () => read(database) }),
      ),
    );
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item, unknown>>): Item[] {
  return pages.flatMap((page) => page.items);
}
