import type { CookRequest } from "@dabba/app/data/logs/cook-plan";
import { useCheckCookStart } from "@dabba/app/data/logs/queries";
import { formatCookStart } from "@dabba/domain/dates/format-cook-date";
import { Button, type ButtonVariant } from "@dabba/ui/elements/button";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import type { IconComponent } from "@dabba/ui/icons/icon";
import { router } from "expo-router";
import { useLimitHandler } from "./use-limit-handler";

interface CookButtonProps extends CookRequest {
  label: string;
  blendId: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  className?: string;
}

/** Checks the log limit, offers to resume an unfinished cook, and opens Pre-cook Check. */
export function CookButton({
  blendId,
  versionId,
  servings,
  sourceLogId,
  ...buttonProps
}: CookButtonProps) {
  const request = { versionId, servings, sourceLogId };
  const {
    data: cookingLog,
    mutate: checkCookStart,
    reset: closePrompt,
  } = useCheckCookStart(blendId, request);
  const handleLimit = useLimitHandler();

  function openPreCookCheck() {
    closePrompt();
    router.navigate({ pathname: "/pre-cook-check", params: request });
  }

  function resumeCook(logId: string) {
    closePrompt();
    router.navigate(`/logs/${logId}`);
  }

  function requestCook() {
    checkCookStart(undefined, {
      onSuccess: (unfinishedLog) => {
        if (!unfinishedLog) openPreCookCheck();
      },
      onError: (error) => handleLimit(error, requestCook),
    });
  }

  return (
    <>
      <Button onPress={requestCook} {...buttonProps} />
      {cookingLog && (
        <ConfirmDialog
          title="Still cooking this?"
          message={`Your last cook (${formatCookStart(cookingLog.cookedAt, Date.now())}) is not marked finished.`}
          actions={[
            { label: "Resume that cook", onPress: () => resumeCook(cookingLog.id) },
            { label: "Start another", variant: "secondary", onPress: openPreCookCheck },
          ]}
          onCancel={closePrompt}
        />
      )}
    </>
  );
}
