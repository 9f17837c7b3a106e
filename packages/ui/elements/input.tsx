import { type ComponentProps, type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";
import { useThemeColors } from "../theme/theme-scope";
import { mergeClasses } from "../utils/merge-classes";
import { MAX_FONT_SCALE } from "./text";

export type InputProps = ComponentProps<typeof TextInput> & {
  /** The accessibility label. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Styles the text; `className` styles the outline. */
  textClassName?: string;
};

export function Input({
  label,
  isInvalid = false,
  leading,
  trailing,
  className,
  textClassName,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        "flex-row items-center gap-2 rounded-lg border border-input bg-card px-3.5",
        className,
        isFocused && "border-primary",
        isInvalid && "border-destructive-foreground",
      )}
      style={isFocused && !isInvalid ? { boxShadow: `inset 0 0 0 1px ${colors.primary}` } : null}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors["muted-foreground"]}
        cursorColor={colors.primary}
        textAlignVertical={props.multiline ? "top" : "center"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={mergeClasses(
          // The size has no line height, which would move single-line text off centre on iOS.
          "min-h-[46px] min-w-0 flex-1 px-0 py-2 font-normal text-[1rem] text-foreground outline-none",
          props.multiline && "min-h-[104px] py-3",
          textClassName,
        )}
        {...props}
      />
      {trailing}
    </View>
  );
}
