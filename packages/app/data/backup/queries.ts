import { NOTEBOOK_KEY, refreshQueries } from "@dabba/app/data/notebook-queries";
import { STOCK_KEY } from "@dabba/app/data/stock/queries";
import { useDatabase } from "@dabba/app/provider/database";
import { type QueryClient, useQuery } from "@tanstack/react-query";
import { countStoredRecords } from "./read-records";

/** Not cached between screens, because a write to the stock refreshes no notebook query. */
export function useRecordCounts() {
  const database = useDatabase();
  return useQuery({
    queryKey: [...NOTEBOOK_KEY, "record-counts"],
    queryFn: () => countStoredRecords(database),
    gcTime: 0,
  });
}

export function refreshRestoredQueries(queryClient: QueryClient): void {
  refreshQueries(queryClient, NOTEBOOK_KEY);
  refreshQueries(queryClient, STOCK_KEY);
}
