import { SpiceChart } from "@dabba/app/components/spice-chart";
import { SpiceDot } from "@dabba/app/components/spice-dot";
import { formatGrams } from "@dabba/domain/amounts/format-amount";
import type { ScaledSpiceLine, SpiceLine } from "@dabba/domain/model/recipe";
import {
  calculateSpiceShares,
  formatPieces,
  formatSharePercent,
} from "@dabba/domain/proportions/spice-shares";
import { Card } from "@dabba/ui/elements/card";
import { Separator } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { RatioSummary } from "./ratio-summary";

const CHART_SIZE = 146;
/** At the default text size. Where it does not fit beside the chart, the legend goes below. */
const MIN_LEGEND_WIDTH = 148;

interface ProportionsCardProps {
  spices: SpiceLine[];
  /** Gives the total weight and the pieces. Shares and ratio do not depend on the servings. */
  scaledSpices: ScaledSpiceLine[];
}

export function ProportionsCard({ spices, scaledSpices }: ProportionsCardProps) {
  const { shares, totalGrams } = calculateSpiceShares(scaledSpices);
  const piecesText = formatPieces(scaledSpices);
  return (
    <Card className="gap-3">
      {shares.length > 0 && (
        <>
          <View className="flex-row flex-wrap items-center justify-center gap-4">
            <View>
              <SpiceChart spices={spices} size={CHART_SIZE} />
              <View className="absolute inset-0 items-center justify-center">
                <Text maxFontSizeMultiplier={1} className="max-w-[62px] text-center font-bold">
                  {formatGrams(totalGrams)}
                </Text>
              </View>
            </View>
            <ChartLegend spices={spices} />
          </View>
          <Separator />
        </>
      )}
      <RatioSummary spices={spices} />
      {piecesText ? (
        <Text variant="label" className="-mt-1.5">
          By the piece: {piecesText}
        </Text>
      ) : null}
    </Card>
  );
}

const ChartLegend = memo(function ChartLegend({ spices }: { spices: SpiceLine[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      aria-hidden
      className="max-w-full grow gap-0.5"
      style={{ flexBasis: MIN_LEGEND_WIDTH * fontScale }}
    >
      {calculateSpiceShares(spices).shares.map(({ key, name, fraction }) => (
        <View key={key} className="flex-row items-center gap-1.5">
          <SpiceDot name={name} />
          <Text className="flex-1 text-sm">{name}</Text>
          <Text variant="secondary">{formatSharePercent(fraction)}</Text>
        </View>
      ))}
    </View>
  );
});
