import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { Text } from "./text";

interface StatusPanelProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** An empty, error or not-found state that fills its parent. `children` are its actions. */
export function StatusPanel({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<StatusPanelProps>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-8"
    >
      {illustration}
      <Text role="heading" variant="section" className="mt-6 text-center">
        {title}
      </Text>
      <Text className="mt-2 max-w-[300px] text-center text-muted-foreground">{message}</Text>
      <View className="mt-6 max-w-full items-center gap-2">{children}</View>
    </ScrollView>
  );
}

export function StatusIcon({ icon }: { icon: IconComponent }) {
  return (
    <View className="h-[112px] w-[112px] items-center justify-center rounded-full bg-secondary">
      <Icon as={icon} size={44} strokeWidth={1.5} className="text-primary" />
    </View>
  );
}
