import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconComponent } from "../icons/icon";
import { mergeClasses } from "../utils/merge-classes";
import { Text } from "./text";

export function TabBar({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="flex-row border-border border-t bg-card px-2"
      style={{ paddingBottom: bottom }}
    >
      {children}
    </View>
  );
}

interface TabBarItemProps {
  icon: IconComponent;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ icon, label, isSelected, onPress }: TabBarItemProps) {
  const colorClass = isSelected ? "text-primary" : "text-muted-foreground";
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
    >
      <View
        className={mergeClasses(
          "overflow-hidden rounded-full px-4 py-1",
          isSelected ? "bg-secondary" : "bg-card",
        )}
      >
        <Icon as={icon} size={22} className={colorClass} />
      </View>
      <Text
        variant="label"
        maxFontSizeMultiplier={1.3}
        className={mergeClasses(isSelected ? "font-semibold" : "font-medium", colorClass)}
      >
        {label}
      </Text>
    </Pressable>
  );
}
