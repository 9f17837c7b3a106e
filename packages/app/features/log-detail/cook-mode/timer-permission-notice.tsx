import type { TimerPermission } from "@dabba/app/data/step-timers/use-timer-notifications";
import { useServices } from "@dabba/app/provider/services";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellOff from "lucide-react-native/icons/bell-off";
import { AppState } from "react-native";
import { PermissionNotice } from "../permission-notice";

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

  async function openSettings() {
    if (permission === "exactAlarm") await notifications.requestExactAlarmPermission();
    else await systemSettings.open().then(waitForForeground);
    onReturn();
  }

  return <PermissionNotice {...NOTICES[permission]} openSettings={openSettings} />;
}
