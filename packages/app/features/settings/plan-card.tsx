import { QueryContent } from "@dabba/app/components/query-content";
import { SpiceTin } from "@dabba/app/components/spice-tin";
import { useEntitlement } from "@dabba/app/data/entitlement/queries";
import { useUsage } from "@dabba/app/data/limits/queries";
import { formatCount } from "@dabba/domain/format-count";
import { FREE_LOG_LIMIT } from "@dabba/domain/limits";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { ProgressBar } from "@dabba/ui/elements/progress-bar";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { Text } from "@dabba/ui/elements/text";
import { router } from "expo-router";
import { View } from "react-native";

export function PlanCard() {
  return (
    <QueryContent
      query={useEntitlement()}
      subject="your plan"
      skeleton={
        <Skeleton className="p-0">
          <SkeletonBlock className="h-[88px]" />
        </Skeleton>
      }
    >
      {({ isPro }) => (
        <Card className="min-h-[88px] flex-row items-center gap-3.5">
          <SpiceTin size={52} />
          <View className="flex-1 gap-1">
            <Text className="font-semibold">{isPro ? "Dabba Pro" : "Free plan"}</Text>
            {isPro ? <Text variant="secondary">Unlimited logs and versions</Text> : <LogUsage />}
          </View>
          <Button
            label={isPro ? "Details" : "Get Pro"}
            variant="secondary"
            size="small"
            className="max-w-[35%]"
            onPress={() => router.navigate("/pro")}
          />
        </Card>
      )}
    </QueryContent>
  );
}

function LogUsage() {
  const logCount = useUsage().data?.logCount;
  if (logCount === undefined) return null;
  return (
    <>
      <ProgressBar label="Free logs used" value={logCount} max={FREE_LOG_LIMIT} />
      <Text variant="secondary">
        {logCount > FREE_LOG_LIMIT
          ? `${formatCount(logCount, "log")}, over the free ${FREE_LOG_LIMIT}`
          : `${logCount} of ${FREE_LOG_LIMIT} logs`}
      </Text>
    </>
  );
}
