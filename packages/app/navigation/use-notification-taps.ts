import { useServices } from "@dabba/app/provider/services";
import { useRouter } from "expo-router";
import { useEffect } from "react";

/** Opens the log of each tapped timer notification, including one that cold-started the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  // On a cold start the `router` singleton throws; the hook queues the navigation instead.
  const router = useRouter();
  useEffect(
    () => notifications.subscribeToTaps(({ logId }) => router.navigate(`/logs/${logId}`)),
    [notifications, router],
  );
}
