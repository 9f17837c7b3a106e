import { AccessibilityInfo, Platform } from "react-native";

/** The VoiceOver counterpart of `aria-live`, which React Native implements only on Android. */
export function announceOnIos(message: string | undefined): void {
  if (message && Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}
