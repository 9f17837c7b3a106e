import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { TONE_CLASSES, type Tone } from "../theme/tones";
import { mergeClasses } from "../utils/merge-classes";
import { Text } from "./text";

interface NoticeProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  /** A control after the message, such as a dismiss button. */
  action?: ReactNode;
  className?: string;
}

export function Notice({ icon, message, tone = "secondary", action, className }: NoticeProps) {
  const { surface, content } = TONE_CLASSES[tone];
  return (
    <View
      className={mergeClasses(
        "flex-row items-center gap-3 rounded-xl px-3.5 py-3",
        surface,
        className,
      )}
    >
      <Icon as={icon} size={18} className={content} />
      <Text
        variant="secondary"
        role={tone === "destructive" ? "alert" : undefined}
        aria-live="polite"
        className={mergeClasses("flex-1", content)}
      >
        {message}
      </Text>
      {action}
    </View>
  );
}
