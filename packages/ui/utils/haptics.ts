import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playAlertHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}
