import { OPEN_SETTINGS_META } from "@dabba/app/components/permission-dialog";
import type { TimerPermission } from "@dabba/app/data/step-timers/use-timer-notifications";
import { useServices } from "@dabba/app/provider/services";
import { Button } from "@dabba/ui/elements/button";
import { Notice } from "@dabba/ui/elements/notice";
import { useMutation } from "@tanstack/react-query";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellOff from "lucide-react-native/icons/bell-off";
import { AppState, View } from "react-native";

const NOTICES = {
  notifications: {
    icon: BellOff,
    message: "Timers work on this screen. Allow notifications to hear them from anywhere.",
  },
  exactAlarm: {
    icon: AlarmClock,
    message: "Timer alerts may come late. Allow Alarms & reminders to get them on time.",
  },
};

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

interface TimerPermissionNoticeProps {
  permission: TimerPermission;
  /** Called when the user is back from the system settings. */
  onReturn: () => void;
}

export function TimerPermissionNotice({ permission, onReturn }: TimerPermissionNoticeProps) {
  const { notifications, systemSettings } = useServices();
  const openSettings = useMutation({
    meta: OPEN_SETTINGS_META,
    async mutationFn() {
      if (permission === "exactAlarm") await notifications.requestExactAlarmPermission();
      else await systemSettings.open().then(waitForForeground);
    },
    onSuccess: onReturn,
  });

  return (
    <View className="rounded-xl bg-muted">
      <Notice {...NOTICES[permission]} tone="muted" className="items-start pb-0" />
      <Button
        label="Open settings"
        variant="ghost"
        size="small"
        className="self-end"
        onPress={() => openSettings.mutate()}
      />
    </View>
  );
}
