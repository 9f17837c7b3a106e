import { Pressable, View } from "react-native";
import { SHADOWS } from "../theme/shadows";
import { playSelectionHaptic } from "../utils/haptics";
import { mergeClasses } from "../utils/merge-classes";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  /** Also called for the selected option, so that a caller can clear the selection. */
  onSelect: (option: Value) => void;
  /** `tab` when the control switches between views instead of setting a value. */
  optionRole?: "radio" | "tab";
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onSelect,
  optionRole = "radio",
}: SegmentedControlProps<Value>) {
  const isTabList = optionRole === "tab";
  return (
    <View
      role={isTabList ? "tablist" : "radiogroup"}
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-muted"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role={optionRole}
            aria-label={getOptionLabel(option)}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(option);
            }}
            className="min-h-[44px] min-w-[44px] grow p-[3px] active:opacity-60"
          >
            <View
              style={isSelected ? SHADOWS.control : undefined}
              className={mergeClasses(
                "grow items-center justify-center rounded-[11px] px-1.5 py-1",
                // Android drops the corner radius of a view whose background was transparent.
                isSelected ? "bg-selected" : "bg-muted",
              )}
            >
              <Text
                variant="secondary"
                className={mergeClasses("font-semibold", isSelected && "text-foreground")}
              >
                {getOptionLabel(option)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
