import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import { View } from "react-native";

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Card ${pageIndex + 1} of ${pageCount}`}
      className="flex-row justify-center gap-1.5 py-1"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={mergeClasses(
            "h-2 rounded-full",
            index === pageIndex ? "w-6 bg-primary" : "w-2 bg-input",
          )}
        />
      ))}
    </View>
  );
}
