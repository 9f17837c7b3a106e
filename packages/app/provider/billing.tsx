import { ENTITLEMENT_KEY } from "@dabba/app/data/entitlement/queries";
import { refreshQueries } from "@dabba/app/data/notebook-queries";
import { createBilling } from "@dabba/app/services/billing/billing";
import type { Billing } from "@dabba/app/services/billing/types";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, use, useEffect, useMemo } from "react";
import { useDatabase } from "./database";
import { useServices } from "./services";
import { useBackgroundSync } from "./use-background-sync";

const BillingContext = createContext<Billing | null>(null);

/** Completes purchases for as long as the app runs, whichever screen is open. */
export function BillingProvider({ children }: PropsWithChildren) {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();

  const billing = useMemo(() => {
    const onEntitlementChange = () => refreshQueries(queryClient, ENTITLEMENT_KEY);
    return createBilling({ ...services, database, onEntitlementChange });
  }, [services, database, queryClient]);

  // The store emits unfinished transactions on connection, so subscribe before the first sync.
  useEffect(() => billing.subscribeToPurchases(), [billing]);
  useBackgroundSync("entitlement", billing.syncEntitlement);

  return <BillingContext value={billing}>{children}</BillingContext>;
}

export function useBilling(): Billing {
  const billing = use(BillingContext);
  if (!billing) throw new Error("useBilling requires a BillingProvider ancestor");
  return billing;
}
