import { AXIS_LABELS, HEAT_LABELS } from "@dabba/domain/labels";
import { RATING_VALUES, type RatingAxis, type RatingValue } from "@dabba/domain/model/cook-log";
import { Text } from "@dabba/ui/elements/text";
import { playSelectionHaptic } from "@dabba/ui/utils/haptics";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import { memo } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

/** Fits the longest axis label, so that all rows of a card wrap at the same width. */
const LABEL_WIDTH = 90;
/** Fits the label and its caption, so that rating an axis does not change the row height. */
const LABEL_HEIGHT = 38;

interface RatingRowProps {
  axis: RatingAxis;
  value: RatingValue | undefined;
  /** The previous log's rating, marked by a dashed ring while it differs from `value`. */
  previousValue?: RatingValue;
  /** `value` is null when the selected level is pressed again. */
  onChange: (rating: { axis: RatingAxis; value: RatingValue | null }) => void;
}

export const RatingRow = memo(function RatingRow({
  axis,
  value,
  previousValue,
  onChange,
}: RatingRowProps) {
  const { fontScale } = useWindowDimensions();
  const label = AXIS_LABELS[axis];
  return (
    <View className="min-h-[52px] flex-row flex-wrap content-center items-center py-1">
      <View
        className="shrink justify-center"
        style={{ width: LABEL_WIDTH * fontScale, minHeight: LABEL_HEIGHT * fontScale }}
      >
        <Text className="font-medium">{label}</Text>
        {value === undefined && <Text variant="label">Not rated</Text>}
        {value !== undefined && axis === "heat" && (
          <Text variant="label">{HEAT_LABELS[value]}</Text>
        )}
      </View>
      <View role="radiogroup" aria-label={label} className="-mr-1.5 grow flex-row justify-between">
        {RATING_VALUES.map((level) => (
          <Pressable
            key={level}
            role="radio"
            aria-label={`${label} ${level}`}
            aria-checked={level === value}
            accessibilityHint={level === previousValue ? "Last time's rating" : undefined}
            onPress={() => {
              playSelectionHaptic();
              onChange({ axis, value: level === value ? null : level });
            }}
            className="h-[44px] w-[44px] items-center justify-center active:opacity-60"
          >
            {level === previousValue && level !== value && (
              <View className="absolute h-[39px] w-[39px] rounded-full border-[1.5px] border-muted-foreground border-dashed" />
            )}
            <RatingLevel level={level} value={value ?? 0} />
          </Pressable>
        ))}
      </View>
    </View>
  );
});

function RatingLevel({ level, value }: { level: number; value: number }) {
  return (
    <View
      className={mergeClasses(
        "h-[32px] w-[32px] items-center justify-center rounded-full bg-muted",
        level < value && "bg-secondary",
        level === value && "bg-primary",
      )}
    >
      <Text
        variant="secondary"
        maxFontSizeMultiplier={1.3}
        className={mergeClasses(
          "font-semibold",
          level < value && "text-secondary-foreground",
          level === value && "text-primary-foreground",
        )}
      >
        {level}
      </Text>
    </View>
  );
}
