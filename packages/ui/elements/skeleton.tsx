import { type PropsWithChildren, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { mergeClasses } from "../utils/merge-classes";

const APPEAR_DELAY_MS = 200;

/** A loading placeholder. It appears after a delay, so that a fast read causes no flash. */
export function Skeleton({ className, children }: PropsWithChildren<{ className?: string }>) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withDelay(APPEAR_DELAY_MS, withTiming(1), ReduceMotion.Never));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      <View className={mergeClasses("gap-3 px-4 pt-1", className)}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={mergeClasses("rounded-2xl bg-muted", className)} />;
}
