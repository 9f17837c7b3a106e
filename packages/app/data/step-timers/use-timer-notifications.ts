import type { CookLog } from "@dabba/app/data/logs/detail-repository";
import { useDatabase } from "@dabba/app/provider/database";
import { useServices } from "@dabba/app/provider/services";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { listStepTimers } from "./repository";

export type TimerPermission = "notifications" | "exactAlarm";

/** Keeps a log's scheduled notifications equal to its stored timers. */
export function useTimerNotifications({ id: logId, blendName, snapshot }: CookLog) {
  const database = useDatabase();
  const { notifications } = useServices();
  const [deniedPermission, setDeniedPermission] = useState<TimerPermission | null>(null);
  // Mutations in one scope run serially, so a cancellation cannot overtake its schedule.
  const scope = { id: "timer-notifications" };

  async function scheduleRunningTimers(): Promise<TimerPermission | null> {
    if ((await notifications.requestPermission()) === "denied") return "notifications";

    // Read after the prompt, during which a timer can expire.
    for (const { stepIndex, endsAt } of await listStepTimers(database, logId)) {
      if (endsAt === null || endsAt <= Date.now()) continue;
      await notifications.scheduleTimerNotification({
        logId,
        stepIndex,
        endsAt: new Date(endsAt),
        title: `Time's up: step ${stepIndex + 1} of ${blendName}`,
        body: snapshot.steps[stepIndex]?.text ?? "",
      });
    }
    return (await notifications.getExactAlarmPermission()) === "denied" ? "exactAlarm" : null;
  }

  const { mutate: scheduleNotifications } = useMutation({
    scope,
    mutationFn: scheduleRunningTimers,
    onSuccess: (permission) => setDeniedPermission(permission),
    meta: { errorMessage: "Couldn't set the timer's alert. Keep this screen open." },
  });
  const { mutate: cancelNotification } = useMutation({
    scope,
    mutationFn: (stepIndex: number) => notifications.cancelTimerNotification({ logId, stepIndex }),
    meta: { errorMessage: "Couldn't turn off the timer's alert." },
  });

  return { deniedPermission, scheduleNotifications, cancelNotification };
}
