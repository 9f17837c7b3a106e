/** The steps of a first cook that have a hint, in order. */
export const HINT_IDS = ["create", "cook", "rate", "improve"] as const;

export type HintId = (typeof HINT_IDS)[number];
export type GuideStep = HintId | "done";

/** Returns the `pendingHintIds` that remain on reaching `step`, which completes all earlier steps. */
export function listRemainingHintIds(pendingHintIds: readonly string[], step: GuideStep): HintId[] {
  if (step === "done") return [];
  return HINT_IDS.slice(HINT_IDS.indexOf(step)).filter((id) => pendingHintIds.includes(id));
}
