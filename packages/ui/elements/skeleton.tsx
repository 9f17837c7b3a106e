import { type PropsWithChildren, useEffect, useState } from "react";
import { View } from "react-native";
import { mergeClasses } from "../utils/merge-classes";

const APPEAR_DELAY_MS = 200;

/** A loading placeholder. It mounts after a delay, so that a fast read does not render it. */
export function Skeleton({ className, children }: PropsWithChildren<{ className?: string }>) {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(true), APPEAR_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isShown) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={mergeClasses("gap-3 px-4 pt-1", className)}
    >
      {children}
    </View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={mergeClasses("rounded-2xl bg-muted", className)} />;
}
