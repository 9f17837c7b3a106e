import { Button } from "@dabba/ui/elements/button";
import { Text } from "@dabba/ui/elements/text";
import { type ComponentProps, useState } from "react";
import { View } from "react-native";
import { match, P } from "ts-pattern";
import { OutcomeNotice } from "./outcome-notice";
import { useProduct, usePurchase } from "./queries";
import { RestoreCodeSheet } from "./restore-code-sheet";

const CONNECTION_FAILURE = P.union("offline", "timeout", "unavailable");

export function PurchaseActions() {
  const productQuery = useProduct();
  const { data: outcome, variables: action, isPending, mutate, reset } = usePurchase();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const product = productQuery.isFetching ? undefined : (productQuery.data ?? "unavailable");

  function reloadProduct() {
    reset();
    void productQuery.refetch();
  }

  const mainButtonProps = match({ product, action, outcome, isPending })
    .returnType<ComponentProps<typeof Button>>()
    .with({ isPending: true, action: "buy" }, () => ({ label: "Purchasing…", isLoading: true }))
    .with({ isPending: true, action: "confirm" }, () => ({ label: "Confirming…", isLoading: true }))
    .with({ outcome: "unverified" }, { action: "confirm", outcome: CONNECTION_FAILURE }, () => ({
      label: "Try again",
      onPress: () => mutate("confirm"),
    }))
    .with({ action: "buy", outcome: CONNECTION_FAILURE }, () => ({
      label: "Try again",
      onPress: () => mutate("buy"),
    }))
    .with({ product: { displayPrice: P.select() } }, (displayPrice) => ({
      label: `Buy Pro · ${displayPrice}`,
      onPress: () => mutate("buy"),
    }))
    .with({ product: CONNECTION_FAILURE }, () => ({ label: "Try again", onPress: reloadProduct }))
    .otherwise(() => ({ label: "Getting the price…", isLoading: true }));
  const isRestoring = isPending && action === "restore";

  return (
    <View className="gap-2">
      <OutcomeNotice outcome={outcome ?? (typeof product === "string" ? product : undefined)} />
      <Button {...mainButtonProps} disabled={isRestoring} />
      <Text variant="secondary" className="text-center">
        One payment. No subscription.
      </Text>
      <View className="flex-row flex-wrap">
        <Button
          label="Restore purchase"
          variant="ghost"
          size="small"
          isLoading={isRestoring}
          disabled={isPending && !isRestoring}
          onPress={() => mutate("restore")}
          className="grow px-0"
        />
        <Button
          label="Restore with code"
          variant="ghost"
          size="small"
          disabled={isPending}
          onPress={() => setIsCodeSheetOpen(true)}
          className="grow px-0"
        />
      </View>
      {isCodeSheetOpen && <RestoreCodeSheet onClose={() => setIsCodeSheetOpen(false)} />}
    </View>
  );
}
