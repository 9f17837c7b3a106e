import { Text } from "@dabba/ui/elements/text";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import { View } from "react-native";

export function StepNumber({ number, isCurrent }: { number: number; isCurrent?: boolean }) {
  return (
    <View
      className={mergeClasses(
        "h-[28px] min-w-[28px] items-center justify-center rounded-full",
        isCurrent ? "bg-primary" : "bg-secondary",
      )}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        className={mergeClasses(
          "font-semibold text-sm",
          isCurrent ? "text-primary-foreground" : "text-secondary-foreground",
        )}
      >
        {number}
      </Text>
    </View>
  );
}
