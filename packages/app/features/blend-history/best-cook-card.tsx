import { StoredPhoto } from "@dabba/app/components/stored-photo";
import type { BestLog } from "@dabba/app/data/blends/repository";
import { CookButton } from "@dabba/app/navigation/cook-button";
import { useToday } from "@dabba/app/provider/today";
import { formatShortDate } from "@dabba/domain/dates/format-date";
import { Badge } from "@dabba/ui/elements/badge";
import { Card } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { IconCircle } from "@dabba/ui/icons/icon-circle";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Soup from "lucide-react-native/icons/soup";
import Star from "lucide-react-native/icons/star";
import { Pressable, View } from "react-native";
import { EmptyCard } from "./empty-card";

interface BestCookCardProps {
  blendId: string;
  bestLog: BestLog | null;
  isAdjusted: boolean;
}

export function BestCookCard({ blendId, bestLog, isAdjusted }: BestCookCardProps) {
  const today = useToday();
  if (!bestLog) {
    return (
      <EmptyCard
        icon={Star}
        title="No best cook yet"
        message="Mark a log “My best so far” to keep it here, ready to cook again."
      />
    );
  }

  const description = `${formatShortDate(bestLog.cookedAt, today)} · Version ${bestLog.versionNumber}`;
  return (
    <Card className="gap-3 p-3">
      <Pressable
        role="button"
        aria-label={`Best so far, ${description}`}
        onPress={() => router.navigate(`/logs/${bestLog.id}`)}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        {bestLog.photoPath ? (
          <StoredPhoto path={bestLog.photoPath} className="h-16 w-16 rounded-lg" />
        ) : (
          <IconCircle icon={Soup} size="large" className="h-16 w-16 rounded-lg" />
        )}
        <View className="flex-1 items-start gap-1">
          <Badge icon={Star} label="Best so far" />
          <Text className="font-semibold">{description}</Text>
        </View>
        <Icon as={ChevronRight} className="text-input" />
      </Pressable>
      {isAdjusted && (
        <Text variant="secondary" className="px-1">
          You changed some amounts that day. Cooking it again keeps those changes.
        </Text>
      )}
      <CookButton
        label="Cook this again"
        variant="secondary"
        blendId={blendId}
        versionId={bestLog.versionId}
        servings={bestLog.servings}
        sourceLogId={bestLog.id}
      />
    </Card>
  );
}
