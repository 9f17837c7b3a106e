import { useServices } from "@dabba/app/provider/services";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { useMutation } from "@tanstack/react-query";

export const OPEN_SETTINGS_META = { errorMessage: "Couldn't open your phone's settings." };

interface PermissionDialogProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains a denied permission, and opens the system settings where it can be granted. */
export function PermissionDialog({ title, message, onClose }: PermissionDialogProps) {
  const { systemSettings } = useServices();
  const openSettings = useMutation({
    meta: OPEN_SETTINGS_META,
    mutationFn: () => systemSettings.open(),
    onSettled: onClose,
  });
  return (
    <ConfirmDialog
      title={title}
      message={message}
      actions={[{ label: "Open settings", onPress: () => openSettings.mutate() }]}
      cancelLabel="Not now"
      onCancel={onClose}
    />
  );
}
