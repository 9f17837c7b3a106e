import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { playSelectionHaptic } from "../utils/haptics";
import { mergeClasses } from "../utils/merge-classes";
import { GuardedPressable } from "./double-tap-guard";

const THUMB_OFFSET = 20;

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 140 }) }],
  }));
  return (
    <GuardedPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className="h-[44px] justify-center active:opacity-70"
    >
      <View
        className={mergeClasses(
          "w-[50px] items-start rounded-full p-[3px]",
          value ? "bg-primary" : "bg-input",
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[24px] w-[24px] rounded-full bg-card" />
        </Animated.View>
      </View>
    </GuardedPressable>
  );
}
