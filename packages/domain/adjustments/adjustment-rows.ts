import Fraction from "fraction.js";
import type { Amount } from "../model/amount";
import type { LogAdjustment } from "../model/cook-log";
import type {
  IngredientLine,
  ScaledIngredientLine,
  ScaledRecipe,
  ScaledSpiceLine,
  SpiceLine,
  SpicePhase,
} from "../model/recipe";
import { roundSaltGrams } from "../scaling/salt";
import { scaleIngredientLine, scaleSpiceLine } from "../scaling/scale-line";

type LineAdjustment<Line> = LogAdjustment & { lineIndex: number | null; line: Line | null };

interface LineRow<ScaledLine> {
  /** Unique in a log, and unchanged when the line is adjusted or restored. */
  key: string;
  /** The index in the snapshot, or null for an added line. */
  lineIndex: number | null;
  /** Null for an added line. */
  planned: ScaledLine | null;
  /** Null for an omitted line. */
  actual: ScaledLine | null;
  /** The line to display: `actual`, or `planned` for an omitted line. */
  line: ScaledLine;
  adjustment: LogAdjustment | null;
}

/** `phase` lets `groupSpicesByPhase` take rows. */
export type SpiceRow = LineRow<ScaledSpiceLine> & { phase: SpicePhase };
export type IngredientRow = LineRow<ScaledIngredientLine>;

export interface SaltRow {
  key: string;
  planned: Amount;
  actual: Amount;
  adjustment: LogAdjustment | null;
}

export interface AdjustmentRows {
  spices: SpiceRow[];
  ingredients: IngredientRow[];
  salt: SaltRow;
}

/** An adjustment is entered at the log's servings, so it is neither scaled nor rounded. */
const IDENTITY_FACTOR = new Fraction(1);

/** Pairs each snapshot line with its adjustment. Added lines follow the snapshot's. */
export function listAdjustmentRows(
  snapshot: ScaledRecipe,
  adjustments: readonly LogAdjustment[],
): AdjustmentRows {
  const spices = listLineRows(
    "spice",
    snapshot.spices,
    adjustments.filter((adjustment) => adjustment.target === "spice"),
    (line: SpiceLine) => scaleSpiceLine(line, IDENTITY_FACTOR),
  );
  const ingredients = listLineRows(
    "ingredient",
    snapshot.ingredients,
    adjustments.filter((adjustment) => adjustment.target === "ingredient"),
    (line: IngredientLine) => scaleIngredientLine(line, IDENTITY_FACTOR),
  );
  const saltAdjustment = adjustments.filter((adjustment) => adjustment.target === "salt").at(-1);

  return {
    spices: spices.map((row) => ({ ...row, phase: row.line.phase })),
    ingredients,
    salt: {
      key: "salt",
      planned: snapshot.saltGrams,
      actual: roundSaltGrams((saltAdjustment ?? snapshot).saltGrams),
      adjustment: saltAdjustment ?? null,
    },
  };
}

function listLineRows<Line, ScaledLine>(
  keyPrefix: string,
  plannedLines: ScaledLine[],
  adjustments: LineAdjustment<NoInfer<Line>>[],
  toScaledLine: (line: Line) => ScaledLine,
): LineRow<ScaledLine>[] {
  const adjustmentsByIndex = new Map(
    adjustments.map((adjustment) => [adjustment.lineIndex, adjustment]),
  );

  const plannedRows = plannedLines.map((planned, lineIndex) => {
    const key = `${keyPrefix}:${lineIndex}`;
    const adjustment = adjustmentsByIndex.get(lineIndex) ?? null;
    const adjustedLine = adjustment?.line ? toScaledLine(adjustment.line) : null;
    const actual = adjustment ? adjustedLine : planned;
    return { key, lineIndex, planned, actual, line: actual ?? planned, adjustment };
  });
  const addedRows = adjustments.flatMap((adjustment) => {
    if (adjustment.lineIndex !== null || adjustment.line === null) return [];
    const key = `${keyPrefix}:added:${adjustment.id}`;
    const actual = toScaledLine(adjustment.line);
    return { key, lineIndex: null, planned: null, actual, line: actual, adjustment };
  });
  return [...plannedRows, ...addedRows];
}
