import { useBilling } from "@dabba/app/provider/billing";
import { useServices } from "@dabba/app/provider/services";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

/** "confirm" verifies a payment that was already made, so it never opens the payment sheet. */
type PurchaseAction = "buy" | "confirm" | "restore";

/** Asks the store each time the screen opens, and again when the connection returns. */
export function useProduct() {
  const billing = useBilling();
  const { connectivity } = useServices();
  const query = useQuery({ queryKey: ["pro-product"], queryFn: billing.getProduct, staleTime: 0 });
  const { refetch } = query;
  useEffect(() => connectivity.addReconnectListener(() => refetch()), [connectivity, refetch]);
  return query;
}

export function usePurchase() {
  const billing = useBilling();
  return useMutation({
    mutationFn: (action: PurchaseAction) =>
      action === "buy" ? billing.buy() : billing.restorePurchase(),
    meta: { errorMessage: "Couldn't unlock Pro. If you paid, your purchase is safe." },
  });
}

export function useRestoreWithCode() {
  const billing = useBilling();
  return useMutation({
    mutationFn: billing.restoreWithCode,
    meta: { errorMessage: "Couldn't restore Pro." },
  });
}
