import type {
  Notifications,
  PermissionResult,
  StepTimerKey,
  TimerNotification,
} from "@dabba/app/services/notifications";
import { Mutex } from "async-mutex";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "step-timers";
const IDENTIFIER_PATTERN = /^timer:(.+):(\d+)$/;
const MS_PER_SECOND = 1_000;

/** Scheduling an identifier again replaces its pending notification on both platforms. */
function formatIdentifier({ logId, stepIndex }: StepTimerKey): string {
  return `timer:${logId}:${stepIndex}`;
}

function parseIdentifier(identifier: string): StepTimerKey | null {
  const [, logId, stepIndex] = IDENTIFIER_PATTERN.exec(identifier) ?? [];
  return logId ? { logId, stepIndex: Number(stepIndex) } : null;
}

function toPermissionResult({ granted }: { granted: boolean }): PermissionResult {
  return granted ? "granted" : "denied";
}

/** iOS truncates a trigger to whole seconds, and rejects it unless it is then in the future. */
function getTriggerTimestamp(endsAt: Date): number {
  const timestamp = Math.max(endsAt.getTime(), Date.now() + MS_PER_SECOND);
  return Math.ceil(timestamp / MS_PER_SECOND) * MS_PER_SECOND;
}

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Step timers",
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** Also removes a notification that was already delivered, whose log may no longer exist. */
async function cancelTimerNotification(key: StepTimerKey): Promise<void> {
  const identifier = formatIdentifier(key);
  await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  await ExpoNotifications.dismissNotificationAsync(identifier);
}

async function listTimerKeys(): Promise<StepTimerKey[]> {
  const pending = await ExpoNotifications.getAllScheduledNotificationsAsync();
  const delivered = await ExpoNotifications.getPresentedNotificationsAsync();
  const requests = [...pending, ...delivered.map((notification) => notification.request)];
  return requests.flatMap((request) => parseIdentifier(request.identifier) ?? []);
}

async function cancelLogNotifications(logIds: readonly string[]): Promise<void> {
  const keys = await listTimerKeys();
  await Promise.all(keys.filter((key) => logIds.includes(key.logId)).map(cancelTimerNotification));
}

async function scheduleTimerNotification(notification: TimerNotification): Promise<void> {
  const { endsAt, title, body } = notification;
  await ensureAndroidChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: formatIdentifier(notification),
    content: { title, body, sound: true, interruptionLevel: "timeSensitive" },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: getTriggerTimestamp(endsAt),
      channelId: CHANNEL_ID,
      // Android's battery policies can defer every other kind of alarm by minutes.
      delivery: "alarmClock",
    },
  });
}

function subscribeToTaps(listener: (key: StepTimerKey) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse) {
    // The module retains the last response, and the next subscriber would receive it again.
    ExpoNotifications.clearLastNotificationResponse();
    const key = parseIdentifier(response.notification.request.identifier);
    if (key) listener(key);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a timer that ends while the app is in the foreground shows nothing.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Each operation is several native calls, so a cancel could otherwise overtake its schedule.
  const mutex = new Mutex();

  return {
    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await ensureAndroidChannel();
      const options = { ios: { allowAlert: true, allowSound: true } };
      return toPermissionResult(await ExpoNotifications.requestPermissionsAsync(options));
    },
    getExactAlarmPermission: () =>
      ExpoNotifications.getExactAlarmPermissionsAsync().then(toPermissionResult),
    requestExactAlarmPermission: () =>
      ExpoNotifications.requestExactAlarmPermissionsAsync().then(toPermissionResult),
    scheduleTimerNotification: (notification) =>
      mutex.runExclusive(() => scheduleTimerNotification(notification)),
    cancelTimerNotification: (key) => mutex.runExclusive(() => cancelTimerNotification(key)),
    cancelLogNotifications: (logIds) => mutex.runExclusive(() => cancelLogNotifications(logIds)),
    subscribeToTaps,
  };
}
