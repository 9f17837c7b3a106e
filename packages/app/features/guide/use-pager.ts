import { useSafeAreaWidth } from "@dabba/ui/utils/use-safe-area-width";
import { useFocusEffect } from "expo-router";
import { type ComponentRef, useCallback, useRef, useState } from "react";
import {
  BackHandler,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/**
 * The state of a full-width horizontal pager; spread `scrollViewProps` on its `ScrollView`.
 * Android's back button shows the previous page, and has its default action on the first.
 */
export function usePager() {
  const pageWidth = useSafeAreaWidth();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const visibleIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);

  const showPage = useCallback(
    (index: number) => {
      setPageIndex(index);
      scrollRef.current?.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
    },
    [pageWidth, isMotionReduced],
  );

  useFocusEffect(
    useCallback(() => {
      if (pageIndex === 0) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        showPage(pageIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [pageIndex, showPage]),
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    // The first events of an animated `showPage` still report the page that it leaves.
    if (index === visibleIndexRef.current) return;
    visibleIndexRef.current = index;
    setPageIndex(index);
  }

  return {
    pageIndex,
    pageWidth,
    showPage,
    scrollViewProps: {
      ref: scrollRef,
      horizontal: true,
      pagingEnabled: true,
      bounces: false,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      // Keeps the current page in view when the window is resized.
      onContentSizeChange: () =>
        scrollRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false }),
    },
  };
}
