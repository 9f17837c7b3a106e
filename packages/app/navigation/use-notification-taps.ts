import { useServices } from "@dabba/app/provider/services";
import { router } from "expo-router";
import { useEffect } from "react";

/** Opens the log of each tapped timer notification, including one that cold-started the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps(({ logId }) => router.navigate(`/logs/${logId}`)),
    [notifications],
  );
}
