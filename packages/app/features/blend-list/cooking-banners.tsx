import { useCookingLogs } from "@dabba/app/data/logs/queries";
import { useToday } from "@dabba/app/provider/today";
import { formatCookStart } from "@dabba/domain/dates/format-cook-date";
import { PressableCard } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import { View } from "react-native";

/** Log List shows every unfinished cook; more banners would push the blends off the screen. */
const MAX_BANNER_COUNT = 3;

export function CookingBanners() {
  const { data: cookingLogs = [] } = useCookingLogs();
  const today = useToday();
  return cookingLogs.slice(0, MAX_BANNER_COUNT).map((log) => (
    <PressableCard
      key={log.id}
      onPress={() => router.navigate(`/logs/${log.id}`)}
      className="mx-4 mb-3 flex-row items-center gap-3 bg-primary py-3.5"
    >
      <Icon as={CookingPot} size={24} className="text-primary-foreground" />
      <View className="flex-1">
        <Text className="font-semibold text-primary-foreground">Cooking now</Text>
        <Text variant="secondary" className="text-primary-foreground">
          {log.blendName} · {formatCookStart(log.cookedAt, today)}
        </Text>
      </View>
      <Icon as={ChevronRight} className="text-primary-foreground" />
    </PressableCard>
  ));
}
