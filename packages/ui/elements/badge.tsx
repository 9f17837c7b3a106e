import { memo } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { TONE_CLASSES, type Tone } from "../theme/tones";
import { mergeClasses } from "../utils/merge-classes";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
  className?: string;
}

export const Badge = memo(function Badge({
  label,
  icon,
  tone = "secondary",
  className,
}: BadgeProps) {
  const { surface, content } = TONE_CLASSES[tone];
  return (
    <View
      className={mergeClasses(
        "max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]",
        surface,
        className,
      )}
    >
      {icon && <Icon as={icon} size={12} strokeWidth={2.5} className={content} />}
      <Text variant="label" className={mergeClasses("shrink font-semibold", content)}>
        {label}
      </Text>
    </View>
  );
});
