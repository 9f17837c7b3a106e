import { Pressable, type PressableProps } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { mergeClasses } from "../utils/merge-classes";

const VARIANT_CLASSES = {
  card: { button: "bg-card", icon: "text-foreground" },
  secondary: { button: "bg-secondary", icon: "text-secondary-foreground" },
  ghost: { button: "bg-transparent", icon: "text-foreground" },
};

interface IconButtonProps extends Omit<PressableProps, "children" | "style"> {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
  iconClassName?: string;
}

export function IconButton({
  icon,
  label,
  variant = "card",
  className,
  iconClassName,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        "h-[44px] w-[44px] items-center justify-center rounded-full active:opacity-60",
        VARIANT_CLASSES[variant].button,
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon as={icon} className={mergeClasses(VARIANT_CLASSES[variant].icon, iconClassName)} />
    </Pressable>
  );
}
