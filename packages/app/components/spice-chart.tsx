import { getSpiceColor } from "@dabba/domain/catalog/spice-color";
import type { SpiceLine } from "@dabba/domain/model/recipe";
import {
  calculateSpiceShares,
  formatSharePercent,
  type SpiceShare,
  type SpiceShares,
} from "@dabba/domain/proportions/spice-shares";
import { useThemeColors } from "@dabba/ui/theme/theme-scope";
import { arc, type PieArcDatum, pie, pointRadial } from "d3-shape";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

const OUTER_RADIUS = 50;
const INNER_RADIUS = 23;
const MAX_PIECE_DOT_COUNT = 10;

const calculateSlices = pie<SpiceShare>()
  .value((share) => share.fraction)
  .sort(null)
  .padAngle(0.032);

const createSlicePath = arc<PieArcDatum<SpiceShare>>()
  .innerRadius(INNER_RADIUS)
  .outerRadius(OUTER_RADIUS)
  .cornerRadius(2.2);

function describeShares(shares: SpiceShare[]): string {
  const terms = shares.map((share) => `${share.name} ${formatSharePercent(share.fraction)}`);
  return `Spice chart: ${terms.join(", ") || "no measured spices"}`;
}

interface SpiceChartProps {
  spices: readonly SpiceLine[];
  size: number;
  /** Omits the text equivalent, which would otherwise lead the label of an enclosing card. */
  isDecorative?: boolean;
}

/** A ring of the spices' shares by gram equivalent. */
export const SpiceChart = memo(function SpiceChart({
  spices,
  size,
  isDecorative,
}: SpiceChartProps) {
  const { shares, pieces } = calculateSpiceShares(spices);
  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={isDecorative ? undefined : describeShares(shares)}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {shares.length === 0 && <PieceRing pieces={pieces} />}
        {calculateSlices(shares).map((slice) => (
          <Path
            key={slice.data.key}
            d={createSlicePath(slice) ?? undefined}
            fill={getSpiceColor(slice.data.name)}
          />
        ))}
      </Svg>
    </View>
  );
});

/** Replaces the slices if no spice has a gram equivalent: an empty ring with a dot for each spice. */
function PieceRing({ pieces }: Pick<SpiceShares, "pieces">) {
  const colors = useThemeColors();
  const radius = (OUTER_RADIUS + INNER_RADIUS) / 2;
  return (
    <>
      <Circle
        r={radius}
        fill="none"
        stroke={colors.border}
        strokeWidth={OUTER_RADIUS - INNER_RADIUS}
      />
      {pieces.slice(0, MAX_PIECE_DOT_COUNT).map(({ key, name }, index, dots) => {
        const [cx, cy] = pointRadial((2 * Math.PI * index) / dots.length, radius);
        return <Circle key={key} cx={cx} cy={cy} r={9} fill={getSpiceColor(name)} />;
      })}
    </>
  );
}
