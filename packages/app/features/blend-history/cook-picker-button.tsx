import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { useToday } from "@dabba/app/provider/today";
import { formatShortDate } from "@dabba/domain/dates/format-date";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable, View } from "react-native";
import type { PairSide } from "./select-cooks";

/** The buttons are also the radar chart's legend: dashed for the base and solid for the target. */
const SIDE_CLASSES = {
  base: { surface: "border-muted-foreground border-dashed", content: "text-foreground" },
  target: { surface: "border-primary bg-primary", content: "text-primary-foreground" },
};

interface CookPickerButtonProps {
  label: string;
  side: PairSide;
  cook: CookSummary;
  onPress: () => void;
}

export function CookPickerButton({ label, side, cook, onPress }: CookPickerButtonProps) {
  const detailText = `${formatShortDate(cook.cookedAt, useToday())} · v${cook.versionNumber}`;
  const { surface, content } = SIDE_CLASSES[side];
  return (
    <Pressable
      role="button"
      aria-label={`${label} cook ${cook.cookNumber}, ${detailText}`}
      onPress={onPress}
      className={mergeClasses(
        "min-h-[44px] flex-1 items-center justify-center rounded-xl border px-1.5 py-1.5 active:opacity-60",
        surface,
      )}
    >
      <View className="flex-row items-center gap-1">
        <Text className={mergeClasses("shrink font-semibold text-sm", content)}>
          {`Cook ${cook.cookNumber}`}
        </Text>
        <Icon as={ChevronDown} size={14} className={content} />
      </View>
      <Text className={mergeClasses("text-center text-xs", content)}>{detailText}</Text>
    </Pressable>
  );
}
