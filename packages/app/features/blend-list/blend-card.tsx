import { SpiceChart } from "@dabba/app/components/spice-chart";
import type { BlendListItem } from "@dabba/app/data/blends/list-repository";
import { useToday } from "@dabba/app/provider/today";
import { formatLastCooked } from "@dabba/domain/dates/format-cook-date";
import { formatCount, formatCountOrNone } from "@dabba/domain/format-count";
import { countDistinctSpices } from "@dabba/domain/stock/stock-warnings";
import { Badge } from "@dabba/ui/elements/badge";
import { PressableCard } from "@dabba/ui/elements/card";
import { Metadata } from "@dabba/ui/elements/metadata";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { memo } from "react";
import { View } from "react-native";

export const BlendCard = memo(function BlendCard({ blend }: { blend: BlendListItem }) {
  const today = useToday();
  return (
    <PressableCard
      onPress={() => router.navigate(`/blends/${blend.id}`)}
      className="mx-4 mb-3 gap-3.5"
    >
      <View className="flex-row items-center gap-3.5">
        <SpiceChart spices={blend.spices} size={64} isDecorative />
        <View className="flex-1 gap-1.5">
          <Text variant="cardTitle" numberOfLines={3}>
            {blend.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <Badge label={`v${blend.latestVersionNumber}`} />
            <Text variant="secondary">
              {formatCount(countDistinctSpices(blend.spices, []), "spice")}
            </Text>
            {blend.archived && <Badge label="Archived" tone="muted" />}
          </View>
        </View>
        <Icon as={ChevronRight} className="text-input" />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1 border-border border-t pt-3">
        <Metadata icon={Calendar} text={formatLastCooked(blend.lastCookedAt, today)} />
        <Metadata icon={NotebookPen} text={formatCountOrNone(blend.logCount, "log")} />
      </View>
    </PressableCard>
  );
});
