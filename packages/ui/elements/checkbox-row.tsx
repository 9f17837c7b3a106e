import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { PropsWithChildren } from "react";
import { Pressable } from "react-native";
import { Icon } from "../icons/icon";
import { playSelectionHaptic } from "../utils/haptics";
import { mergeClasses } from "../utils/merge-classes";

interface CheckboxRowProps {
  /** The accessibility label; `children` are the visible one. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  className?: string;
}

export function CheckboxRow({
  label,
  isChecked,
  onChange,
  className,
  children,
}: PropsWithChildren<CheckboxRowProps>) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      className={mergeClasses(
        "min-h-[48px] flex-row items-center gap-3 py-2 active:opacity-60",
        className,
      )}
    >
      <Icon
        as={isChecked ? CircleCheck : Circle}
        size={28}
        className={isChecked ? "text-primary" : "text-input"}
      />
      {children}
    </Pressable>
  );
}
