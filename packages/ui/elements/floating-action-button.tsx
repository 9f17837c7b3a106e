import { Pressable } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { SHADOWS } from "../theme/shadows";

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const FLOATING_ACTION_CLEARANCE = 96;

interface FloatingActionButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function FloatingActionButton({ icon, label, onPress }: FloatingActionButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={SHADOWS.floating}
      className="absolute right-4 bottom-5 h-[58px] w-[58px] items-center justify-center rounded-2xl bg-primary active:opacity-80"
    >
      <Icon as={icon} size={26} className="text-primary-foreground" />
    </Pressable>
  );
}
