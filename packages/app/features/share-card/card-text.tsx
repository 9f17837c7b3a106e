import { Text } from "@dabba/ui/elements/text";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import type { ComponentProps, PropsWithChildren } from "react";
import { View } from "react-native";

/** Ignores the system font scale, so that the exported image is the same on every phone. */
export function CardText({ className, ...props }: ComponentProps<typeof Text>) {
  return (
    <Text allowFontScaling={false} className={mergeClasses("text-xs", className)} {...props} />
  );
}

interface CardSectionProps {
  title: string;
  className?: string;
}

export function CardSection({ title, className, children }: PropsWithChildren<CardSectionProps>) {
  return (
    <View className={mergeClasses("gap-1", className)}>
      <CardText role="heading" variant="overline">
        {title}
      </CardText>
      {children}
    </View>
  );
}
