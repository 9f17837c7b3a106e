import { usePreventRemove } from "expo-router";
import { useState } from "react";

/** While `isEnabled`, defers any navigation that removes the screen until `confirm` is called. */
export function useExitGuard(isEnabled: boolean) {
  const [isDisabled, setIsDisabled] = useState(false);
  const [blockedAction, setBlockedAction] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(isEnabled && !isDisabled, setBlockedAction);

  return {
    isConfirming: blockedAction !== null && !isDisabled,
    cancel: () => setBlockedAction(null),
    confirm() {
      setIsDisabled(true);
      blockedAction?.repeat();
    },
    /** Call before navigating away without a confirmation. */
    disable() {
      setIsDisabled(true);
      disablePrevention();
    },
  };
}
