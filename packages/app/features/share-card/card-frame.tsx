import type { PropsWithChildren, Ref } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { CARD_WIDTH, type Size } from "./card-size";

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  card: { position: "absolute", top: 0, left: 0, width: CARD_WIDTH, transformOrigin: "left top" },
});

interface CardFrameProps {
  ref?: Ref<ViewInstance>;
  size: Size;
  /** Receives the unscaled height of `children`. */
  onCardLayout: (cardHeight: number) => void;
}

/** Lays `children` out at `CARD_WIDTH` and scales them to `size`, so line breaks never change. */
export function CardFrame({
  ref,
  size,
  onCardLayout,
  children,
}: PropsWithChildren<CardFrameProps>) {
  const scale = size.width / CARD_WIDTH;
  // `scale` would also scale the z axis, and iOS's `renderInContext:` supports only 2D transforms.
  const transform = [{ scaleX: scale }, { scaleY: scale }];
  return (
    <View ref={ref} collapsable={false} style={[styles.frame, size]}>
      <View
        testID="card-layout"
        style={[styles.card, { transform }]}
        onLayout={(event) => onCardLayout(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}
