import { cva } from "class-variance-authority";
import { ActivityIndicator } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { useThemeColors } from "../theme/theme-scope";
import { mergeClasses } from "../utils/merge-classes";
import { GuardedPressable, type GuardedPressableProps } from "./double-tap-guard";
import { Text } from "./text";

const getButtonClasses = cva("flex-row items-center justify-center gap-2 active:opacity-70", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "bg-secondary",
      destructive: "bg-destructive",
      ghost: "bg-transparent",
    },
    size: {
      large: "min-h-[52px] rounded-xl px-4 py-2",
      small: "min-h-[44px] rounded-xl px-3.5 py-1.5",
    },
  },
});

const CONTENT_COLORS = {
  primary: { token: "primary-foreground", className: "text-primary-foreground" },
  secondary: { token: "secondary-foreground", className: "text-secondary-foreground" },
  destructive: { token: "destructive-foreground", className: "text-destructive-foreground" },
  ghost: { token: "primary", className: "text-primary" },
} as const;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps extends Omit<GuardedPressableProps, "children" | "style"> {
  /** The visible text and, unless `aria-label` is given, the accessibility label. */
  label: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  size?: "large" | "small";
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "large",
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colors = useThemeColors();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <GuardedPressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(
        getButtonClasses({ variant, size }),
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor.token]} />}
      {!isLoading && icon && (
        <Icon as={icon} size={size === "large" ? 20 : 18} className={contentColor.className} />
      )}
      <Text
        className={mergeClasses(
          "shrink text-center font-semibold",
          size === "small" && "text-sm",
          contentColor.className,
        )}
      >
        {label}
      </Text>
    </GuardedPressable>
  );
}
