import { useState } from "react";

/** Runs `action`, after a confirmation if it would lose input. */
export type ConfirmDiscard = (action: () => void) => void;

/** `dialogProps` are for a `DiscardDialog`, and are null unless an action awaits confirmation. */
export function useDiscardConfirmation(hasUnsavedInput: () => boolean) {
  const [request, setRequest] = useState<{ action: () => void } | null>(null);

  const confirmDiscard: ConfirmDiscard = (action) => {
    if (hasUnsavedInput()) setRequest({ action });
    else action();
  };

  const dialogProps = request && {
    onDiscard() {
      setRequest(null);
      request.action();
    },
    onCancel: () => setRequest(null),
  };
  return { confirmDiscard, dialogProps };
}
