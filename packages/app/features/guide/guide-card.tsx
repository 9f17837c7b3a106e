import { Text } from "@dabba/ui/elements/text";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import { type ComponentType, memo } from "react";
import { ScrollView, View } from "react-native";
import { useIllustrationSize } from "./illustrations/use-illustration-size";

interface GuideCardProps {
  title: string;
  message: string;
  Illustration: ComponentType;
  width: number;
}

/** One page of the guide. It scrolls vertically only if large text makes it overflow. */
export const GuideCard = memo(function GuideCard({
  title,
  message,
  Illustration,
  width,
}: GuideCardProps) {
  const { isCompact } = useIllustrationSize();
  return (
    <View className="h-full" style={{ width }}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4">
        <View
          className={mergeClasses(
            "grow justify-center rounded-3xl bg-secondary",
            isCompact ? "gap-3 p-3" : "gap-5 p-[18px]",
          )}
        >
          <Illustration />
        </View>
        <View className={mergeClasses("items-center", isCompact ? "gap-1 pt-4" : "gap-2 pt-7")}>
          <Text
            role="heading"
            variant="title"
            className={mergeClasses("text-center", isCompact && "text-2xl")}
          >
            {title}
          </Text>
          <Text className="min-h-[66px] max-w-[310px] text-center text-muted-foreground">
            {message}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
});
