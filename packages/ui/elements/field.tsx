import { type PropsWithChildren, useEffect } from "react";
import { View } from "react-native";
import { announceOnIos } from "../utils/announce-on-ios";
import { mergeClasses } from "../utils/merge-classes";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  className?: string;
}

/** The label, hint and error around a form control. */
export function Field({ label, hint, error, className, children }: PropsWithChildren<FieldProps>) {
  return (
    <View className={mergeClasses("gap-1.5", className)}>
      <Text className="font-semibold text-sm">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => announceOnIos(message), [message]);
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="secondary"
      className="text-destructive-foreground"
    >
      {message}
    </Text>
  );
}
