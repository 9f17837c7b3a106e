import { RecoveryScreen } from "@dabba/app/components/recovery-screen";
import { type Database, openDatabase } from "@dabba/app/db/database";
import { queryOptions, usePrefetchQuery, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createContext, type PropsWithChildren, use } from "react";
import { useServices } from "./services";

const DatabaseContext = createContext<Database | null>(null);

function useDatabaseQueryOptions() {
  const { openSqlite } = useServices();
  return queryOptions({
    queryKey: ["database"],
    queryFn: async () => openDatabase(await openSqlite(), randomUUID),
    structuralSharing: false,
    retryOnMount: false,
  });
}

/** Starts opening the database while `DatabaseProvider` is still waiting for the fonts. */
export function DatabasePrefetch() {
  usePrefetchQuery(useDatabaseQueryOptions());
  return null;
}

/** Opens and migrates the database. The splash screen stays up until this renders something. */
export function DatabaseProvider({ children }: PropsWithChildren) {
  const { data, error, refetch } = useQuery(useDatabaseQueryOptions());

  if (error) return <RecoveryScreen error={error} onRetry={() => refetch()} />;
  if (!data) return null;
  return <DatabaseContext value={data}>{children}</DatabaseContext>;
}

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error("useDatabase requires a DatabaseProvider ancestor");
  return database;
}
