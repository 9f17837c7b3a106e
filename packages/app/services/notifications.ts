export type PermissionResult = "granted" | "denied";

export interface StepTimerKey {
  logId: string;
  stepIndex: number;
}

export interface TimerNotification extends StepTimerKey {
  endsAt: Date;
  title: string;
  body: string;
}

/** Local notifications for step timers. */
export interface Notifications {
  /** Prompts only while the system allows it; otherwise resolves with the stored answer. */
  requestPermission(): Promise<PermissionResult>;
  /**
   * Without this permission Android may deliver a notification minutes late, and Android 14 and
   * later deny it by default. Always "granted" on iOS.
   */
  getExactAlarmPermission(): Promise<PermissionResult>;
  /**
   * Opens Android's "Alarms & reminders" settings page and resolves when the user returns, so call
   * it from a control that says why. It affects only notifications that are scheduled afterwards.
   */
  requestExactAlarmPermission(): Promise<PermissionResult>;
  /** Replaces any pending notification for the same `logId` and `stepIndex`. */
  scheduleTimerNotification(notification: TimerNotification): Promise<void>;
  cancelTimerNotification(key: StepTimerKey): Promise<void>;
  cancelLogNotifications(logIds: readonly string[]): Promise<void>;
  /**
   * Reports each tap once, including the one that cold-started the app, so subscribe after the
   * navigator has mounted. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (key: StepTimerKey) => void): () => void;
}
