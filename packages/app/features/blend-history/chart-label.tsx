import { Text } from "@dabba/ui/elements/text";
import type { Point } from "./chart-path";

const LINE_HEIGHT = 16;
const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface ChartLabelProps extends Point {
  text: string;
  width: number;
  /** The part of the text that lies at `x`. */
  align: keyof typeof ANCHOR_FRACTIONS;
}

/** Text at a coordinate of a chart. The chart does not grow with the font scale, so it is capped. */
export function ChartLabel({ text, x, y, width, align }: ChartLabelProps) {
  const left = x - width * ANCHOR_FRACTIONS[align];
  return (
    <Text
      variant="label"
      maxFontSizeMultiplier={1.15}
      className="absolute font-medium"
      style={{ left, top: y - LINE_HEIGHT / 2, width, textAlign: align }}
    >
      {text}
    </Text>
  );
}
