import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, type PressableProps, ScrollView, View } from "react-native";
import { mergeClasses } from "../utils/merge-classes";
import { Text } from "./text";

interface ChipProps extends Omit<PressableProps, "children" | "style"> {
  label: string;
  /** When given, the chip is one option of a radio group; otherwise it is a button. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A 36 pt pill inside a 44 pt touch target. `className` styles the pill. */
export function Chip({ label, isSelected, leading, trailing, className, ...props }: ChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-[44px] min-w-[44px] justify-center active:opacity-60"
      {...props}
    >
      <View
        className={mergeClasses(
          "min-h-[36px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1",
          isSelected ? "border-primary bg-primary" : "border-border bg-card",
          className,
        )}
      >
        {leading}
        <Text
          numberOfLines={1}
          className={mergeClasses(
            "max-w-[240px] shrink font-medium text-sm",
            isSelected && "text-primary-foreground",
          )}
        >
          {label}
        </Text>
        {trailing}
      </View>
    </Pressable>
  );
}

/** A horizontally scrolling row of chips that extends through the 16 pt gutter. */
export function ChipRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
