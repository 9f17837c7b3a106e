import { useSettings, useUpdateSettings } from "@dabba/app/data/settings/queries";
import {
  type GuideStep,
  HINT_IDS,
  type HintId,
  listRemainingHintIds,
} from "@dabba/domain/guide-steps";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Notice } from "@dabba/ui/elements/notice";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import X from "lucide-react-native/icons/x";
import { memo, useEffect, useEffectEvent } from "react";

const HINT_MESSAGES: Record<HintId, string> = {
  create: "Name the curry you make now, add its spices and save. Rough amounts are fine.",
  cook: "When it's time to cook, set the servings and tap Cook with this.",
  rate: "Follow the recipe. Once you have tasted it, tap Mark finished and rate it.",
  improve: "Rate what you noticed, then tap Improve from this log to plan the next one.",
};

/**
 * Shows the hint for `step` while it is pending. Mounting it also removes the hints of earlier
 * steps, so that no hint outlasts the action that it describes.
 */
export const GuideHint = memo(function GuideHint({ step }: { step: GuideStep }) {
  const pendingHintIds = useSettings().data?.pendingHintIds ?? [];
  const { mutate: updateSettings } = useUpdateSettings();
  const remainingIds = listRemainingHintIds(pendingHintIds, step);

  // Runs once for each step: depending on `pendingHintIds` would retry a failed write endlessly.
  const completeEarlierSteps = useEffectEvent((currentStep: GuideStep) => {
    const hintIds = listRemainingHintIds(pendingHintIds, currentStep);
    if (hintIds.length < pendingHintIds.length) updateSettings({ pendingHintIds: hintIds });
  });
  useEffect(() => completeEarlierSteps(step), [step]);

  if (step === "done" || !remainingIds.includes(step)) return null;
  return (
    <Notice
      icon={Lightbulb}
      message={`Tip ${HINT_IDS.indexOf(step) + 1} of ${HINT_IDS.length}: ${HINT_MESSAGES[step]}`}
      className="gap-2.5 py-2.5 pr-0.5"
      action={
        <IconButton
          icon={X}
          label="Dismiss tip"
          variant="ghost"
          iconClassName="text-secondary-foreground"
          onPress={() =>
            updateSettings({ pendingHintIds: remainingIds.filter((id) => id !== step) })
          }
        />
      }
    />
  );
});
