import type { SpiceLineFormValues } from "../forms/spice-line-form";
import type { IngredientLine, SpiceLine, Step } from "../model/recipe";
import type { IngredientFormValues } from "../unit-conversion/ingredient-form";

export type DoubtReason =
  | "missingAmount"
  | "amountRange"
  | "amountPerServing"
  | "ambiguousAmount"
  | "impreciseMeasure"
  | "multipleItems"
  | "unknownUnit"
  | "unknownWeight"
  | "unknownName"
  | "outOfRange";

export type OmissionReason = "salt" | "extraText" | "listFull";
export type ServingsDoubt = "missing" | "range" | "outOfRange";

/** What was understood of a doubtful line, as initial values for its sheet. */
export type LineDraft =
  | { target: "spice"; values: SpiceLineFormValues }
  | { target: "ingredient"; values: IngredientFormValues };

export type ImportedLine =
  | { kind: "spice"; line: SpiceLine }
  | { kind: "ingredient"; line: IngredientLine; estimateText?: string | null }
  /** More than one step when the text exceeds `MAX_STEP_LENGTH`. */
  | { kind: "step"; steps: Step[] };

export type LineOutcome =
  | ImportedLine
  | { kind: "doubtful"; reason: DoubtReason; draft: LineDraft }
  | { kind: "name" | "servings" | "heading" }
  | { kind: "notImported"; reason: OmissionReason };

export type ImportEntry = LineOutcome & {
  id: number;
  /** The line as pasted, trimmed. An entry that spans lines has them all, joined by "\n". */
  sourceText: string;
  isSkipped: boolean;
};

export interface ImportReview {
  /** Empty when the text has no title. */
  name: string;
  /** Always valid, but only a default while `servingsDoubt` is set. */
  servings: number;
  servingsDoubt: ServingsDoubt | null;
  /** Every non-blank line of the text, in order. */
  entries: ImportEntry[];
}
