import { useEffect } from "react";
import { usePanGesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ENTER_DISTANCE = 420;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in, and calls `onDismiss` after a long or fast downward drag. */
export function useSheetMotion(onDismiss: () => void) {
  const offset = useSharedValue(ENTER_DISTANCE);

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      "worklet";
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      "worklet";
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      // The owner may keep the sheet open, for example to confirm discarding input.
      offset.set(withTiming(0, TIMING));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / ENTER_DISTANCE }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, scrimStyle, panelStyle };
}
