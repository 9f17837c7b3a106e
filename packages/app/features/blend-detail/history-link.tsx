import type { BlendDetail } from "@dabba/app/data/blends/repository";
import { useToday } from "@dabba/app/provider/today";
import { formatShortDate } from "@dabba/domain/dates/format-date";
import { formatCount } from "@dabba/domain/format-count";
import { PressableCard } from "@dabba/ui/elements/card";
import { CardSummary } from "@dabba/ui/elements/card-summary";
import { Icon } from "@dabba/ui/icons/icon";
import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";

function describeHistory({ logCount, bestLog }: BlendDetail, today: number): string {
  if (logCount === 0) return "Not cooked yet";
  const countText = formatCount(logCount, "cook");
  return bestLog ? `${countText} · best on ${formatShortDate(bestLog.cookedAt, today)}` : countText;
}

export const HistoryLink = memo(function HistoryLink({ blend }: { blend: BlendDetail }) {
  const description = describeHistory(blend, useToday());
  return (
    <PressableCard
      onPress={() => router.navigate(`/blends/${blend.id}/history`)}
      className="mt-3 flex-row items-center gap-3"
    >
      <CardSummary icon={ChartLine} title="Progress" description={description} />
      <Icon as={ChevronRight} className="text-input" />
    </PressableCard>
  );
});
