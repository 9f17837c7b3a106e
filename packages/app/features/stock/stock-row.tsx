import { SpiceDot } from "@dabba/app/components/spice-dot";
import { useToday } from "@dabba/app/provider/today";
import { formatOpenedDate } from "@dabba/domain/stock/format-opened-date";
import type { StockWithStatus } from "@dabba/domain/stock/stock-status";
import { Badge } from "@dabba/ui/elements/badge";
import { Switch } from "@dabba/ui/elements/switch";
import { Text } from "@dabba/ui/elements/text";
import { memo } from "react";
import { Pressable, View } from "react-native";

const STATUS_BADGES = {
  "out-of-stock": { label: "Out of stock", tone: "destructive" },
  aged: { label: "Aged", tone: "warning" },
  ready: null,
} as const;

export interface StockRowCallbacks {
  onEdit: (stockId: string) => void;
  onToggle: (stockId: string, inStock: boolean) => void;
}

export const StockRow = memo(function StockRow(props: StockWithStatus & StockRowCallbacks) {
  const { id, name, inStock, openedOn, note, status, onEdit, onToggle } = props;
  const openedText = formatOpenedDate(openedOn, useToday());
  const badge = STATUS_BADGES[status];
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={[name, badge?.label, openedText, note].filter(Boolean).join(", ")}
        accessibilityHint="Edits this spice"
        onPress={() => onEdit(id)}
        className="min-h-[61px] flex-1 flex-row items-center gap-2.5 py-2 active:opacity-60"
      >
        <SpiceDot name={name} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="shrink">{name}</Text>
            {badge && <Badge {...badge} />}
          </View>
          <Text variant="secondary">{openedText}</Text>
          {note ? (
            <Text variant="secondary" numberOfLines={1}>
              {note}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <Switch
        label={`${name} in stock`}
        value={inStock}
        onChange={(value) => onToggle(id, value)}
      />
    </View>
  );
});
