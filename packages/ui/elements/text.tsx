import { cva, type VariantProps } from "class-variance-authority";
import { type ComponentProps, memo } from "react";
import { Text as NativeText } from "react-native";
import { mergeClasses } from "../utils/merge-classes";

/** Text follows the phone's text size up to 200%, the WCAG target. */
export const MAX_FONT_SCALE = 2;

const getTextClasses = cva("font-normal text-foreground", {
  variants: {
    variant: {
      title: "font-bold text-3xl tracking-tighter",
      section: "font-semibold text-xl tracking-tight",
      cardTitle: "font-semibold text-lg tracking-tight",
      body: "text-base",
      secondary: "text-muted-foreground text-sm",
      label: "text-muted-foreground text-xs",
      overline: "font-semibold text-muted-foreground text-xs uppercase tracking-wide",
    },
  },
  defaultVariants: { variant: "body" },
});

type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof getTextClasses>;

export const Text = memo(function Text({ variant, className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" ? 1.4 : MAX_FONT_SCALE}
      className={mergeClasses(getTextClasses({ variant }), className)}
      {...props}
    />
  );
});

/** Text that shares its row with a value. Above this scale, single words would break in two. */
export function RowText(props: TextProps) {
  return <Text maxFontSizeMultiplier={1.5} {...props} />;
}
