import type { Database } from "@dabba/app/db/database";
import { useDatabase } from "@dabba/app/provider/database";
import { type QueryKey, useMutation, useQueryClient } from "@tanstack/react-query";
import { type DatabaseQuery, refreshQueries, usePrefetch } from "./notebook-queries";

interface DatabaseMutationOptions<Variables, Result, Cached> {
  /** The key prefix of the queries that the write changes. */
  affectedKey: QueryKey;
  /** The toast shown if the write fails. */
  errorMessage: string;
  write: (database: Database, variables: Variables) => Promise<Result>;
  /** Shows the change in one cached result before it is stored, and reverts it on failure. */
  optimistic?: { queryKey: QueryKey; update: (cached: Cached, variables: Variables) => Cached };
  /** The reads of the screen that opens after the write. The mutation settles once they are cached. */
  listNextQueries?: (result: Result) => DatabaseQuery<unknown>[];
}

/** A mutation that writes to the database and then refreshes the queries that it affects. */
export function useDatabaseMutation<Variables = void, Result = void, Cached = never>({
  affectedKey,
  errorMessage,
  write,
  optimistic,
  listNextQueries,
}: DatabaseMutationOptions<Variables, Result, Cached>) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const prefetch = usePrefetch();

  return useMutation({
    meta: { errorMessage },
    mutationFn: (variables: Variables) => write(database, variables),
    onMutate: async (variables) => {
      if (!optimistic) return undefined;
      const { queryKey, update } = optimistic;
      await queryClient.cancelQueries({ queryKey });
      const cached = queryClient.getQueryData<Cached>(queryKey);
      if (cached) queryClient.setQueryData(queryKey, update(cached, variables));
      return { rollBack: () => queryClient.setQueryData(queryKey, cached) };
    },
    onError: (_error, _variables, context) => context?.rollBack(),
    // The refetch queues behind any later write, so it cannot undo that write's optimistic update.
    onSettled: async (result) => {
      refreshQueries(queryClient, affectedKey);
      if (result && listNextQueries) await prefetch(...listNextQueries(result));
    },
  });
}
