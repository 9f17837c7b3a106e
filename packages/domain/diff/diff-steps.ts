import { diffArrays } from "diff";
import type { Step } from "../model/recipe";
import { getNameKey } from "../name-key";
import type { LogChange } from "./log-change";

type NumberedStep = Step & { key: string; stepNumber: number };

/** Compares steps by text, so an insertion does not report the steps after it. */
export function diffSteps(previous: Step[], current: Step[]): LogChange[] {
  const previousSteps = numberSteps(previous);
  const currentSteps = numberSteps(current);
  const matches = matchSteps(previousSteps, currentSteps);

  const changes = currentSteps.flatMap<LogChange>((step) => {
    const { stepNumber, text, minutes } = step;
    const previousStep = matches.get(step);
    if (!previousStep) return { kind: "step-added", stepNumber, text };
    if (previousStep.minutes === minutes) return [];
    return { kind: "step-minutes", stepNumber, previous: previousStep.minutes, current: minutes };
  });

  const matchedSteps = currentSteps.flatMap((step) => matches.get(step) ?? []);
  for (const { stepNumber, text } of previousSteps.filter((step) => !matchedSteps.includes(step))) {
    changes.push({ kind: "step-removed", stepNumber, text });
  }

  const isReordered = matchedSteps.some(
    (step, index) => step.stepNumber < (matchedSteps[index - 1]?.stepNumber ?? 0),
  );
  return isReordered ? [...changes, { kind: "step-order" }] : changes;
}

function numberSteps(steps: Step[]): NumberedStep[] {
  return steps.map((step, index) => ({
    ...step,
    key: getNameKey(step.text),
    stepNumber: index + 1,
  }));
}

function hasSameText(left: NumberedStep, right: NumberedStep): boolean {
  return left.key === right.key;
}

function isSameStep(left: NumberedStep, right: NumberedStep): boolean {
  return hasSameText(left, right) && left.minutes === right.minutes;
}

/**
 * Maps each current step to its previous step. The longest common subsequence is matched first,
 * so that a repeated text pairs with the right occurrence; then moved steps, then retimed ones.
 */
function matchSteps(previousSteps: NumberedStep[], currentSteps: NumberedStep[]) {
  const edits = diffArrays(previousSteps, currentSteps, { comparator: isSameStep });
  const editedSteps = new Set(
    edits.flatMap((edit) => (edit.added || edit.removed ? edit.value : [])),
  );
  const isUneditedPair = (left: NumberedStep, right: NumberedStep) =>
    !editedSteps.has(left) && !editedSteps.has(right);

  const matches = new Map<NumberedStep, NumberedStep>();
  const unmatchedSteps = new Set(previousSteps);
  for (const isMatch of [isUneditedPair, isSameStep, hasSameText]) {
    for (const currentStep of currentSteps.filter((step) => !matches.has(step))) {
      const previousStep = [...unmatchedSteps].find((step) => isMatch(step, currentStep));
      if (!previousStep) continue;
      matches.set(currentStep, previousStep);
      unmatchedSteps.delete(previousStep);
    }
  }
  return matches;
}
