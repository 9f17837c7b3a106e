import { View } from "react-native";
import { mergeClasses } from "../utils/merge-classes";
import { Icon, type IconComponent } from "./icon";

const SIZES = {
  small: { className: "h-7 w-7", iconSize: 15 },
  large: { className: "h-11 w-11", iconSize: 20 },
};

interface IconCircleProps {
  icon: IconComponent;
  size?: keyof typeof SIZES;
  className?: string;
}

export function IconCircle({ icon, size = "small", className }: IconCircleProps) {
  return (
    <View
      className={mergeClasses(
        "items-center justify-center rounded-full bg-secondary",
        SIZES[size].className,
        className,
      )}
    >
      <Icon as={icon} size={SIZES[size].iconSize} className="text-secondary-foreground" />
    </View>
  );
}
