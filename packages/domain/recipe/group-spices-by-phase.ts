import { SPICE_PHASES, type SpicePhase } from "../model/recipe";

/** Groups lines in the order of use, and omits phases that have none. */
export function groupSpicesByPhase<Line extends { phase: SpicePhase }>(
  spices: readonly Line[],
): { phase: SpicePhase; lines: Line[] }[] {
  return SPICE_PHASES.map((phase) => ({
    phase,
    lines: spices.filter((line) => line.phase === phase),
  })).filter((group) => group.lines.length > 0);
}

/** Returns the lines in the order of use, keeping their order within each phase. */
export function sortSpicesByPhase<Line extends { phase: SpicePhase }>(
  spices: readonly Line[],
): Line[] {
  return groupSpicesByPhase(spices).flatMap((group) => group.lines);
}
