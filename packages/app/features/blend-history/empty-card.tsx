import { Card } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";
import type { IconComponent } from "@dabba/ui/icons/icon";
import { IconCircle } from "@dabba/ui/icons/icon-circle";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

interface EmptyCardProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** The empty state of one section. `children` is its action. */
export function EmptyCard({ icon, title, message, children }: PropsWithChildren<EmptyCardProps>) {
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <IconCircle icon={icon} size="large" />
        <View className="flex-1">
          <Text className="font-semibold">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
