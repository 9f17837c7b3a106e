import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";

interface DiscardDialogProps {
  title: string;
  message: string;
  onDiscard: () => void;
  onCancel: () => void;
}

/** Confirms an action that loses unsaved input. */
export function DiscardDialog({ onDiscard, ...dialogProps }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      {...dialogProps}
      actions={[{ label: "Discard", variant: "destructive", onPress: onDiscard }]}
      cancelLabel="Keep editing"
    />
  );
}
