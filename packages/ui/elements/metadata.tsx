import { View } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { Text } from "./text";

export function Metadata({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon as={icon} size={15} className="text-muted-foreground" />
      <Text variant="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}
