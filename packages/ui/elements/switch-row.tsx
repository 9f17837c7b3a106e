import type { ComponentProps } from "react";
import { View } from "react-native";
import { Switch } from "./switch";
import { Text } from "./text";

type SwitchRowProps = ComponentProps<typeof Switch> & { description?: string };

/** A switch with its visible label, for use in a form. */
export function SwitchRow({ description, ...switchProps }: SwitchRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="font-semibold text-sm">{switchProps.label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <Switch {...switchProps} />
    </View>
  );
}
