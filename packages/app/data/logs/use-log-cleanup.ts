import { useServices } from "@dabba/app/provider/services";
import type { DeletedLogs } from "./repository";

/**
 * Returns a function that cancels notifications and deletes photo files after a commit. It reports
 * a failure and does not reject, because the write itself has succeeded.
 */
export function useLogCleanup() {
  const { crashReporter, notifications, photoStorage } = useServices();

  return async ({ logIds = [], photoPaths = [] }: Partial<DeletedLogs>): Promise<void> => {
    try {
      await Promise.all([
        logIds.length > 0 && notifications.cancelLogNotifications(logIds),
        photoPaths.length > 0 && photoStorage.deletePhotos(photoPaths),
      ]);
    } catch (error) {
      crashReporter.captureError(error);
    }
  };
}
