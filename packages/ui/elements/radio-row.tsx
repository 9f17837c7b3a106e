import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, View } from "react-native";
import { Icon } from "../icons/icon";
import { Text } from "./text";

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[54px] shrink grow flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <Icon
        as={isSelected ? CircleCheck : Circle}
        size={24}
        className={isSelected ? "text-primary" : "text-input"}
      />
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
    </Pressable>
  );
}
