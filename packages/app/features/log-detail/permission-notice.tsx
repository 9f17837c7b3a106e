import { useServices } from "@dabba/app/provider/services";
import { Button } from "@dabba/ui/elements/button";
import { Notice } from "@dabba/ui/elements/notice";
import type { IconComponent } from "@dabba/ui/icons/icon";
import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

interface PermissionNoticeProps {
  icon: IconComponent;
  message: string;
  /** Defaults to opening the app's page in the system settings. */
  openSettings?: () => Promise<unknown>;
}

/** Explains a denied permission, and leads to the system settings where it can be granted. */
export function PermissionNotice({ icon, message, openSettings }: PermissionNoticeProps) {
  const { systemSettings } = useServices();
  const { mutate } = useMutation({
    mutationFn: openSettings ?? (() => systemSettings.open()),
    meta: { errorMessage: "Couldn't open your phone's settings." },
  });
  return (
    <View className="rounded-xl bg-muted">
      <Notice icon={icon} tone="muted" message={message} className="items-start pb-0" />
      <Button
        label="Open settings"
        variant="ghost"
        size="small"
        className="self-end"
        onPress={() => mutate()}
      />
    </View>
  );
}
