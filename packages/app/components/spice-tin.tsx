import { THEME_COLORS } from "@dabba/ui/theme/colors";
import { useThemeColors } from "@dabba/ui/theme/theme-scope";
import Svg, { Circle } from "react-native-svg";

const CENTER_COLOR = "#F0B01D";
/** Clockwise from the top. */
const OUTER_CUPS = ["#CF3F2B", "#C9A466", "#A8672F", "#8DB36B", "#6B3A28", "#E07B2A"].map(
  (color, index) => ({
    color,
    cx: 30 * Math.sin((index * Math.PI) / 3),
    cy: -30 * Math.cos((index * Math.PI) / 3),
  }),
);

/** The Dabba mark. The empty form, with only the centre cup filled, illustrates empty states. */
export function SpiceTin({ size, isEmpty = false }: { size: number; isEmpty?: boolean }) {
  const colors = useThemeColors();
  const cupProps = {
    r: 12.7,
    strokeWidth: 2.4,
    stroke: isEmpty ? colors.card : THEME_COLORS.light.card,
  };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={isEmpty ? colors.secondary : THEME_COLORS.light.primary} />
      <Circle {...cupProps} fill={CENTER_COLOR} />
      {OUTER_CUPS.map(({ color, cx, cy }) => (
        <Circle key={color} {...cupProps} cx={cx} cy={cy} fill={isEmpty ? colors.muted : color} />
      ))}
    </Svg>
  );
}

/** The illustration of a full-screen empty state. */
export function EmptyTin() {
  return <SpiceTin size={146} isEmpty />;
}
