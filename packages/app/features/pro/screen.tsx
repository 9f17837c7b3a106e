import { QueryContent } from "@dabba/app/components/query-content";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import { useEntitlement } from "@dabba/app/data/entitlement/queries";
import type { LimitName } from "@dabba/app/data/limits/limit-reached-error";
import { goBack } from "@dabba/app/navigation/go-back";
import { Screen } from "@dabba/ui/elements/screen";
import { useEffect } from "react";
import { toast } from "sonner-native";
import { ProOffer } from "./pro-offer";
import { ProOwned } from "./pro-owned";
import { ProSkeleton } from "./skeleton";

/** With `limit`, it closes once Pro is active, so that the screen beneath can retry its action. */
export function ProScreen({ limit }: { limit?: LimitName }) {
  const entitlementQuery = useEntitlement();
  const shouldClose = Boolean(limit && entitlementQuery.data?.isPro);

  useEffect(() => {
    if (!shouldClose) return;
    toast.success("Pro unlocked", { description: "Your restore code is in Settings." });
    goBack();
  }, [shouldClose]);

  return (
    <Screen>
      <ScreenHeader leadingButton="close" />
      <QueryContent query={entitlementQuery} subject="Dabba Pro" skeleton={<ProSkeleton />}>
        {({ isPro, restoreCode }) =>
          isPro ? <ProOwned restoreCode={restoreCode} /> : <ProOffer limit={limit} />
        }
      </QueryContent>
    </Screen>
  );
}
