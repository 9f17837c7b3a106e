import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height of the guide's header, caption, footer and paddings at the default text size. */
const RESERVED_HEIGHT = 390;
const ROW_HEIGHT = 49;
const MIN_ROW_COUNT = 2;
const MAX_ROW_COUNT = 5;
const PREFERRED_CHART_SIZE = 100;
const MIN_CHART_SIZE = 76;
const MAX_CHART_SIZE = 128;

/** Fits an illustration, a chart above a card of rows, to the height of the window. */
export function useIllustrationSize() {
  const { top, bottom } = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = windowHeight - top - bottom - RESERVED_HEIGHT * fontScale;
  const fittingRowCount = Math.floor((height - PREFERRED_CHART_SIZE) / ROW_HEIGHT);
  const rowCount = Math.min(Math.max(fittingRowCount, MIN_ROW_COUNT), MAX_ROW_COUNT);
  const remainingHeight = height - rowCount * ROW_HEIGHT;
  return {
    rowCount,
    chartSize: Math.min(Math.max(remainingHeight, MIN_CHART_SIZE), MAX_CHART_SIZE),
    isCompact: rowCount === MIN_ROW_COUNT,
  };
}
