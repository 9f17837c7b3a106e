import { BlendTitle } from "@dabba/app/components/blend-title";
import { QueryContent } from "@dabba/app/components/query-content";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import { useBlendHistory } from "@dabba/app/data/blend-history/queries";
import type { BlendHistory } from "@dabba/app/data/blend-history/repository";
import { formatCount } from "@dabba/domain/format-count";
import { Deferred } from "@dabba/ui/elements/deferred";
import { Screen, ScreenBody } from "@dabba/ui/elements/screen";
import { Text } from "@dabba/ui/elements/text";
import { memo } from "react";
import { View } from "react-native";
import { BestCookCard } from "./best-cook-card";
import { ComparisonSection } from "./comparison-section";
import { FirstCookCard } from "./first-cook-card";
import { BlendHistorySkeleton } from "./skeleton";
import { TrendSection } from "./trend-section";
import { VersionSection } from "./version-section";

export function BlendHistoryScreen({ blendId }: { blendId: string }) {
  return (
    <Screen>
      <ScreenHeader title="Progress" />
      <QueryContent
        query={useBlendHistory(blendId)}
        subject="this blend"
        skeleton={<BlendHistorySkeleton />}
      >
        {(history) => <HistoryContent key={blendId} {...history} />}
      </QueryContent>
    </Screen>
  );
}

const HistoryContent = memo(function HistoryContent({
  blend,
  cooks,
  isBestLogAdjusted,
}: BlendHistory) {
  const latestCook = cooks.at(-1);
  return (
    <ScreenBody>
      <View className="gap-0.5 px-1">
        <BlendTitle name={blend.name} />
        <Text variant="secondary">{formatTotals(cooks.length, blend.versions.length)}</Text>
      </View>
      {latestCook ? (
        <>
          <BestCookCard blendId={blend.id} bestLog={blend.bestLog} isAdjusted={isBestLogAdjusted} />
          <TrendSection cooks={cooks} latestLogId={latestCook.id} />
          <ComparisonSection cooks={cooks} bestLogId={blend.bestLog?.id} />
        </>
      ) : (
        <FirstCookCard version={blend.version} />
      )}
      <Deferred>
        <VersionSection blendId={blend.id} />
      </Deferred>
    </ScreenBody>
  );
});

function formatTotals(cookCount: number, versionCount: number): string {
  const versionText = formatCount(versionCount, "version");
  if (cookCount === 0) return versionText;
  const separator = cookCount > 1 && versionCount > 1 ? "across" : "·";
  return `${formatCount(cookCount, "cook")} ${separator} ${versionText}`;
}
