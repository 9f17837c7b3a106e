import { type PressableProps, View, type ViewProps } from "react-native";
import { SHADOWS } from "../theme/shadows";
import { mergeClasses } from "../utils/merge-classes";
import { GuardedPressable } from "./double-tap-guard";

const CARD_CLASSES = "rounded-2xl bg-card p-4";

export function Card({ className, ...props }: Omit<ViewProps, "style">) {
  return <View style={SHADOWS.card} className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}

export function PressableCard({ className, ...props }: Omit<PressableProps, "style">) {
  return (
    <GuardedPressable
      role="button"
      style={SHADOWS.card}
      className={mergeClasses(CARD_CLASSES, "active:opacity-70", className)}
      {...props}
    />
  );
}
