import { View } from "react-native";
import type { IconComponent } from "../icons/icon";
import { IconCircle } from "../icons/icon-circle";
import { Text } from "./text";

interface CardSummaryProps {
  icon: IconComponent;
  title: string;
  description: string;
}

/** An icon beside a title and a description. Its parent must be a row. */
export function CardSummary({ icon, title, description }: CardSummaryProps) {
  return (
    <>
      <IconCircle icon={icon} size="large" />
      <View className="flex-1">
        <Text className="font-semibold">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </>
  );
}
