import { AXIS_LABELS } from "@dabba/domain/labels";
import type { Ratings } from "@dabba/domain/model/cook-log";
import { useThemeColors } from "@dabba/ui/theme/theme-scope";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { ChartLabel } from "./chart-label";
import { describeComparison } from "./describe-charts";
import { AXIS_LABEL_WIDTH, calculateRadarLayout, calculateRadarSeries } from "./radar-geometry";
import type { CookPair } from "./select-cooks";
import { useChartWidth } from "./use-chart-width";

export const RadarChart = memo(function RadarChart({ base, target }: CookPair) {
  const colors = useThemeColors();
  const { width, onLayout } = useChartWidth();
  const { radius, height, gridPath, labels } = calculateRadarLayout(width);
  return (
    <View
      accessible
      role="img"
      aria-label={describeComparison({ base, target })}
      onLayout={onLayout}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <Path d={gridPath} fill="none" stroke={colors.border} />
        <BaseSeries ratings={base.ratings} radius={radius} />
        <TargetSeries ratings={target.ratings} radius={radius} />
      </Svg>
      {labels.map(({ axis, x, y, align }) => (
        <ChartLabel
          key={axis}
          text={AXIS_LABELS[axis]}
          x={x + width / 2}
          y={y + height / 2}
          width={AXIS_LABEL_WIDTH}
          align={align}
        />
      ))}
    </View>
  );
});

interface RadarSeriesProps {
  ratings: Ratings;
  radius: number;
}

/** A dashed outline. If it has gaps, rings mark its points, visible around the target's markers. */
function BaseSeries({ ratings, radius }: RadarSeriesProps) {
  const colors = useThemeColors();
  const { outlinePath, markers, isComplete } = calculateRadarSeries(ratings, radius);
  return (
    <G stroke={colors["muted-foreground"]} strokeWidth={1.5}>
      <Path d={outlinePath} fill="none" strokeDasharray="4 3" />
      {!isComplete &&
        markers.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4.5} fill={colors.card} strokeWidth={1} />
        ))}
    </G>
  );
}

function TargetSeries({ ratings, radius }: RadarSeriesProps) {
  const { primary } = useThemeColors();
  const { outlinePath, markers, isComplete } = calculateRadarSeries(ratings, radius);
  return (
    <G fill={primary}>
      <Path
        d={outlinePath}
        fillOpacity={isComplete ? 0.18 : 0}
        stroke={primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {markers.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3} />
      ))}
    </G>
  );
}
