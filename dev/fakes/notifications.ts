import type {
  Notifications,
  StepTimerKey,
  TimerNotification,
} from "@dabba/app/services/notifications";
import { createEmitter } from "./emitter";
import type { FakePermissions } from "./permissions";

interface FakeNotifications extends Notifications {
  /** Scheduled and not cancelled. The fake never delivers them. */
  scheduled: TimerNotification[];
  permissionRequestCount: number;
  /** The tap that cold-started the app. The first subscriber consumes it. */
  launchTap: StepTimerKey | null;
  emitTap(key: StepTimerKey): void;
}

export function createFakeNotifications(permissions: FakePermissions): FakeNotifications {
  const tapEmitter = createEmitter<StepTimerKey>();

  function removeScheduled({ logId, stepIndex }: StepTimerKey) {
    notifications.scheduled = notifications.scheduled.filter(
      (notification) => notification.logId !== logId || notification.stepIndex !== stepIndex,
    );
  }

  const notifications: FakeNotifications = {
    scheduled: [],
    permissionRequestCount: 0,
    launchTap: null,
    emitTap: tapEmitter.emitEvent,

    async requestPermission() {
      notifications.permissionRequestCount += 1;
      return permissions.notifications;
    },

    getExactAlarmPermission: async () => permissions.exactAlarm,
    requestExactAlarmPermission: async () => permissions.exactAlarm,

    async scheduleTimerNotification(notification) {
      removeScheduled(notification);
      notifications.scheduled.push(notification);
    },

    cancelTimerNotification: async (key) => removeScheduled(key),

    async cancelLogNotifications(logIds) {
      notifications.scheduled = notifications.scheduled.filter(
        (notification) => !logIds.includes(notification.logId),
      );
    },

    subscribeToTaps(listener) {
      const { launchTap } = notifications;
      notifications.launchTap = null;
      if (launchTap) listener(launchTap);
      return tapEmitter.addListener(listener);
    },
  };
  return notifications;
}
