import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { AXIS_LABELS } from "@dabba/domain/labels";
import type { RatingAxis } from "@dabba/domain/model/cook-log";
import { Badge } from "@dabba/ui/elements/badge";
import { useThemeColors } from "@dabba/ui/theme/theme-scope";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { ChartLabel } from "./chart-label";
import { describeTrend } from "./describe-charts";
import {
  calculateTrendGeometry,
  GRID_LEFT,
  TREND_HEIGHT,
  VERSION_LABEL_WIDTH,
  VERSION_LABEL_Y,
} from "./trend-geometry";
import { useChartWidth } from "./use-chart-width";

export function TrendChart({ cooks, axis }: { cooks: CookSummary[]; axis: RatingAxis }) {
  const colors = useThemeColors();
  const { width, onLayout } = useChartWidth();
  const geometry = calculateTrendGeometry(cooks, axis, width);
  return (
    <View accessible role="img" aria-label={describeTrend(cooks, axis)} onLayout={onLayout}>
      <Svg width={width} height={TREND_HEIGHT}>
        <Path d={geometry.gridPath} stroke={colors.border} />
        <G stroke={colors.primary} strokeWidth={2.25} strokeLinejoin="round">
          <Path d={geometry.linePath} fill="none" />
          {geometry.markers.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4} fill={colors.card} />
          ))}
        </G>
      </Svg>
      {geometry.levels.map(({ value, y }) => (
        <ChartLabel key={value} text={String(value)} x={0} y={y} width={GRID_LEFT} align="left" />
      ))}
      {geometry.versionLabels.map((label) => (
        <ChartLabel
          key={label.x}
          {...label}
          y={VERSION_LABEL_Y}
          width={VERSION_LABEL_WIDTH}
          align="center"
        />
      ))}
      {geometry.markers.length === 0 && (
        <View className="absolute inset-0 items-center justify-center pb-5 pl-5">
          <Badge tone="muted" label={`${AXIS_LABELS[axis]} not rated`} />
        </View>
      )}
    </View>
  );
}
