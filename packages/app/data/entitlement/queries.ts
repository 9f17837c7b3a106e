import { useDatabase } from "@dabba/app/provider/database";
import { useQuery } from "@tanstack/react-query";
import { getEntitlement } from "./repository";

export const ENTITLEMENT_KEY = ["entitlement"] as const;

/** `BillingProvider` refreshes it after each answer from the server. */
export function useEntitlement() {
  const database = useDatabase();
  return useQuery({ queryKey: ENTITLEMENT_KEY, queryFn: () => getEntitlement(database) });
}
