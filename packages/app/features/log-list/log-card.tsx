import { SpiceChart } from "@dabba/app/components/spice-chart";
import { StoredPhoto } from "@dabba/app/components/stored-photo";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { useToday } from "@dabba/app/provider/today";
import { applyAdjustments } from "@dabba/domain/adjustments/apply-adjustments";
import { formatDayAndMonth, formatRelativeDate } from "@dabba/domain/dates/format-date";
import { listLogChanges } from "@dabba/domain/diff/diff-cook-logs";
import { formatChangeSummary } from "@dabba/domain/diff/format-change";
import { COMPARISON_LABELS } from "@dabba/domain/labels";
import { Badge } from "@dabba/ui/elements/badge";
import { PressableCard } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";
import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import { type ComponentProps, memo } from "react";
import { View } from "react-native";

const COMPARISON_TONES = { worse: "destructive", same: "muted", better: "secondary" } as const;

function listBadges({ status, isBest, comparisonResult: result }: LogDetail) {
  const badges: ComponentProps<typeof Badge>[] = [];
  if (status === "cooking") badges.push({ label: "Cooking", tone: "warning" });
  if (isBest) badges.push({ label: "Best", icon: Star });
  if (result) badges.push({ label: COMPARISON_LABELS[result], tone: COMPARISON_TONES[result] });
  return badges;
}

export const LogCard = memo(function LogCard({ log }: { log: LogDetail }) {
  // The month heading above the card has the year.
  const dateText = formatRelativeDate(log.cookedAt, useToday(), formatDayAndMonth);
  const changes = log.previousLog && listLogChanges(log.previousLog, log);
  return (
    <PressableCard
      onPress={() => router.navigate(`/logs/${log.id}`)}
      className="mx-4 mb-3 flex-row items-center gap-3 p-3"
    >
      <LogThumbnail log={log} />
      <View className="flex-1 gap-1">
        <Text numberOfLines={2} className="font-semibold tracking-tight">
          {log.blendName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="secondary">
            {dateText} · v{log.versionNumber}
          </Text>
          {listBadges(log).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        <Text numberOfLines={2} className="text-sm">
          {formatChangeSummary(changes)}
        </Text>
      </View>
    </PressableCard>
  );
});

function LogThumbnail({ log: { photos, snapshot, adjustments } }: { log: LogDetail }) {
  const [photo] = photos;
  if (photo) return <StoredPhoto path={photo.path} className="h-[76px] w-[76px] rounded-lg" />;
  return (
    <View className="h-[76px] w-[76px] items-center justify-center rounded-lg bg-muted">
      <SpiceChart spices={applyAdjustments(snapshot, adjustments).spices} size={54} isDecorative />
    </View>
  );
}
