import { useLayoutWidth } from "@dabba/ui/utils/use-layout-width";

/** The screen's gutters plus the card's padding. */
const HORIZONTAL_INSET = 64;

export function useChartWidth() {
  return useLayoutWidth(HORIZONTAL_INSET);
}
