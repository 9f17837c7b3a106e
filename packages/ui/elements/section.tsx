import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface SectionProps {
  title: string;
  /** Short text at the end of the heading row. */
  detail?: string;
  /** An element at the end of the heading row. */
  accessory?: ReactNode;
  titleVariant?: "section" | "overline";
}

export function Section({
  title,
  detail,
  accessory,
  titleVariant = "section",
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <View className={titleVariant === "section" ? "gap-3 pt-3" : "gap-2 pt-2"}>
      <View className="flex-row flex-wrap items-center gap-x-2 px-1">
        <Text role="heading" variant={titleVariant} className="max-w-full grow">
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" className="max-w-full">
            {detail}
          </Text>
        ) : null}
        {accessory}
      </View>
      {children}
    </View>
  );
}
