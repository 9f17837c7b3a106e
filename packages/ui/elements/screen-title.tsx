import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large heading of a tab's screen. */
export function ScreenTitle({ title, subtitle, action }: ScreenTitleProps) {
  return (
    <View className="flex-row items-start gap-3 pt-5 pr-4 pb-3 pl-5">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {action}
    </View>
  );
}
