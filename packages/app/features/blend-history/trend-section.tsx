import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { AXIS_LABELS } from "@dabba/domain/labels";
import type { RatingAxis } from "@dabba/domain/model/cook-log";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Chip, ChipRow } from "@dabba/ui/elements/chip";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Section } from "@dabba/ui/elements/section";
import { Text } from "@dabba/ui/elements/text";
import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import { EmptyCard } from "./empty-card";
import { listRatedAxes, selectTrendPage, TREND_AXES } from "./select-cooks";
import { TrendChart } from "./trend-chart";

export function TrendSection({
  cooks,
  latestLogId,
}: {
  cooks: CookSummary[];
  latestLogId: string;
}) {
  const [selectedAxis, setSelectedAxis] = useState<RatingAxis | null>(null);
  const ratedAxes = listRatedAxes(cooks);
  const unratedAxes = TREND_AXES.filter((axis) => !ratedAxes.includes(axis));
  const visibleAxis = selectedAxis ?? ratedAxes[0];

  return (
    <Section title="Taste over time">
      {visibleAxis ? (
        <View className="-mt-1 gap-2">
          <ChipRow label="Taste to chart">
            {[...ratedAxes, ...unratedAxes].map((axis) => (
              <Chip
                key={axis}
                label={AXIS_LABELS[axis]}
                isSelected={axis === visibleAxis}
                onPress={() => setSelectedAxis(axis)}
              />
            ))}
          </ChipRow>
          <TrendCard cooks={cooks} axis={visibleAxis} />
        </View>
      ) : (
        <EmptyCard
          icon={ChartLine}
          title="No ratings yet"
          message="Rate a cook to see how heat, aroma and the rest move from one to the next."
        >
          <Button
            label="Rate your last cook"
            variant="secondary"
            size="small"
            onPress={() => router.navigate(`/logs/${latestLogId}`)}
          />
        </EmptyCard>
      )}
    </Section>
  );
}

function TrendCard({ cooks, axis }: { cooks: CookSummary[]; axis: RatingAxis }) {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const page = selectTrendPage(cooks, requestedIndex);
  return (
    <Card className="gap-3">
      <TrendChart cooks={page.pageCooks} axis={axis} />
      {page.pageCount > 1 && (
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={ChevronLeft}
            label="Earlier cooks"
            variant="secondary"
            disabled={page.pageIndex === page.pageCount - 1}
            onPress={() => setRequestedIndex(page.pageIndex + 1)}
          />
          <Text aria-live="polite" variant="secondary" className="flex-1 text-center">
            {`Cooks ${page.firstNumber}–${page.lastNumber}`}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Later cooks"
            variant="secondary"
            disabled={page.pageIndex === 0}
            onPress={() => setRequestedIndex(page.pageIndex - 1)}
          />
        </View>
      )}
    </Card>
  );
}
