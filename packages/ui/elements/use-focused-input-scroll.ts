import { type ComponentRef, useEffect, useRef } from "react";
import { Keyboard, type LayoutChangeEvent, type ScrollView, TextInput } from "react-native";

/** Space for the hint or error under the input. */
const BOTTOM_MARGIN = 52;

/**
 * Returns props for a scroll view that the keyboard shrinks. iOS reveals an input when it gains
 * focus, but not again when the scroll view's height changes.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const contentView = scrollRef.current?.getInnerViewRef();
      if (!contentView) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentView,
        (_x, y, _width, height) => {
          const overflow = y + height + BOTTOM_MARGIN - viewportHeightRef.current;
          if (overflow > 0) scrollRef.current?.scrollTo({ y: Math.min(overflow, y) });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
  };
}
