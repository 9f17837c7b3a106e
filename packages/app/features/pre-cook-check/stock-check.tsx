import { QueryContent } from "@dabba/app/components/query-content";
import { SpiceDot } from "@dabba/app/components/spice-dot";
import { useAgedDays } from "@dabba/app/data/settings/queries";
import { useAddStockItems, type useStock } from "@dabba/app/data/stock/queries";
import { useToday } from "@dabba/app/provider/today";
import { formatCount } from "@dabba/domain/format-count";
import type { SpiceLine } from "@dabba/domain/model/recipe";
import {
  countDistinctSpices,
  findStockWarnings,
  type StockWarning,
} from "@dabba/domain/stock/stock-warnings";
import { Badge } from "@dabba/ui/elements/badge";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { match } from "ts-pattern";

interface StockCheckProps {
  spices: SpiceLine[];
  stockQuery: ReturnType<typeof useStock>;
}

export function StockCheck({ spices, stockQuery }: StockCheckProps) {
  const agedDays = useAgedDays();
  const today = useToday();
  return (
    <QueryContent query={stockQuery} subject="your stock" skeleton={null}>
      {(stock) => (
        <WarningList
          warnings={findStockWarnings(spices, stock, agedDays, today)}
          spiceCount={countDistinctSpices(spices, stock)}
        />
      )}
    </QueryContent>
  );
}

function describeReadySpices(readyCount: number, warningCount: number): string {
  if (warningCount === 0) return "Every spice is in stock and fresh";
  return readyCount === 1 ? "The other spice is ready" : `The other ${readyCount} spices are ready`;
}

function WarningList({ warnings, spiceCount }: { warnings: StockWarning[]; spiceCount: number }) {
  const addStockItems = useAddStockItems();
  const readyCount = spiceCount - warnings.length;
  const unregisteredNames = warnings
    .filter((warning) => warning.kind === "unregistered")
    .map((warning) => warning.name);

  return (
    <>
      <Card className="py-1">
        <SeparatedRows>
          {warnings.map((warning) => (
            <WarningRow key={warning.key} warning={warning} />
          ))}
          {readyCount > 0 && (
            <View className="min-h-[52px] flex-row items-center gap-2.5 py-2">
              <Icon as={CircleCheck} className="text-primary" />
              <Text variant={warnings.length > 0 ? "secondary" : "body"} className="flex-1">
                {describeReadySpices(readyCount, warnings.length)}
              </Text>
            </View>
          )}
        </SeparatedRows>
      </Card>
      {unregisteredNames.length > 0 && (
        <Button
          label={`Add ${formatCount(unregisteredNames.length, "spice")} to my stock`}
          icon={Plus}
          variant="ghost"
          className="-my-1"
          onPress={() => addStockItems.mutate(unregisteredNames)}
        />
      )}
    </>
  );
}

function WarningRow({ warning }: { warning: StockWarning }) {
  const badge = match(warning)
    .with({ kind: "out-of-stock" }, () => ({ tone: "destructive", label: "Out of stock" }) as const)
    .with(
      { kind: "aged" },
      ({ ageDays }) =>
        ({ tone: "warning", label: `Opened ${formatCount(ageDays, "day")} ago` }) as const,
    )
    .with({ kind: "unregistered" }, () => ({ tone: "muted", label: "Not in your stock" }) as const)
    .exhaustive();

  return (
    <View
      accessible
      role="group"
      aria-label={`${warning.name}: ${badge.label}`}
      className="min-h-[54px] flex-row items-center gap-3 py-2"
    >
      <SpiceDot name={warning.name} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text className="shrink">{warning.name}</Text>
        <Badge {...badge} />
      </View>
    </View>
  );
}
