import type { CookRequest } from "@dabba/app/data/logs/cook-plan";
import { useStartCook } from "@dabba/app/data/logs/queries";
import { useLimitHandler } from "@dabba/app/navigation/use-limit-handler";
import { router, useIsFocused } from "expo-router";
import { useCallback } from "react";
import { CheckSheet } from "./check-sheet";

export function PreCookCheckScreen(request: CookRequest) {
  const { mutate: startCook } = useStartCook();
  const handleLimit = useLimitHandler();

  const createLog = useCallback(() => {
    startCook(request, {
      onSuccess: (logId) => router.replace(`/logs/${logId}`),
      onError: (error) => handleLimit(error, createLog),
    });
  }, [startCook, handleLimit, request]);

  // An open sheet intercepts the back button, which Pro needs while it is above this screen.
  return useIsFocused() && <CheckSheet {...request} onContinue={createLog} />;
}
