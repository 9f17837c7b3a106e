import { useLayoutEffect, useRef } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/**
 * Scrolls by the height that a list gains or loses when its `rowCount` changes, so that the content
 * below it does not move. `maintainVisibleContentPosition` would also do so when a group expands.
 */
export function useScrollAnchor(rowCount: number) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffsetRef = useRef(0);
  const anchorRef = useRef({ rowCount, scrollOffset: 0 });
  const lastLayoutRef = useRef<{ height: number; rowCount: number } | null>(null);

  // Read before the layout event, by which time the scroll view may have changed its own offset.
  useLayoutEffect(() => {
    anchorRef.current = { rowCount, scrollOffset: scrollOffsetRef.current };
  }, [rowCount]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  function handleListLayout({ nativeEvent }: LayoutChangeEvent) {
    const { height } = nativeEvent.layout;
    const lastLayout = lastLayoutRef.current;
    const anchor = anchorRef.current;
    lastLayoutRef.current = { height, rowCount: anchor.rowCount };
    if (!lastLayout || lastLayout.rowCount === anchor.rowCount) return;

    const y = Math.max(anchor.scrollOffset + height - lastLayout.height, 0);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return { scrollRef, handleScroll, handleListLayout };
}
