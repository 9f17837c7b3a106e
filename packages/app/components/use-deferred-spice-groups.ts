import type { SpicePhase } from "@dabba/domain/model/recipe";
import { groupSpicesByPhase, sortSpicesByPhase } from "@dabba/domain/recipe/group-spices-by-phase";
import { useDeferredItems } from "@dabba/ui/elements/deferred";

/** `groupSpicesByPhase`, of only the first `initialCount` lines in the first render. */
export function useDeferredSpiceGroups<Line extends { phase: SpicePhase }>(
  lines: Line[],
  initialCount: number,
) {
  return groupSpicesByPhase(useDeferredItems(sortSpicesByPhase(lines), initialCount));
}
