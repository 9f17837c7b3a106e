import { useLayoutEffect } from "react";
import { Keyboard } from "react-native";

/** Blurs the focused field on mount. Render it before any content that has an `autoFocus` field. */
export function KeyboardDismisser() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}
