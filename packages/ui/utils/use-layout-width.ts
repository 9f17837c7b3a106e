import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

/**
 * Tracks the width of the view that receives `onLayout`. Until the first layout, `width` is the
 * window's width minus `estimatedInset`, which usually saves a second render.
 */
export function useLayoutWidth(estimatedInset: number) {
  const [width, setWidth] = useState(useWindowDimensions().width - estimatedInset);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
