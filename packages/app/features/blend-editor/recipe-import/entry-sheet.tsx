import type { FormSheetOptions } from "@dabba/app/components/form-sheet";
import { IngredientLineSheet } from "@dabba/app/components/line-sheets/ingredient-line-sheet";
import { SpiceLineSheet } from "@dabba/app/components/line-sheets/spice-line-sheet";
import type { IngredientLine, SpiceLine, Step } from "@dabba/domain/model/recipe";
import {
  insertEntry,
  replaceEntry,
  setEntrySkipped,
} from "@dabba/domain/recipe-import/edit-review";
import { getIngredientValues, getSpiceValues } from "@dabba/domain/recipe-import/entry-values";
import type { ImportEntry, ImportedLine, ImportReview } from "@dabba/domain/recipe-import/review";
import { DOUBT_MESSAGES } from "@dabba/domain/recipe-import/review-messages";
import { Notice } from "@dabba/ui/elements/notice";
import { SegmentedControl } from "@dabba/ui/elements/segmented-control";
import Quote from "lucide-react-native/icons/quote";
import { useState } from "react";
import { match, P } from "ts-pattern";
import { StepSheet } from "../lines/step-sheet";

const LINE_KINDS = ["spice", "ingredient", "step"] as const;
const LINE_KIND_LABELS = { spice: "Spice", ingredient: "Ingredient", step: "Step" };

export interface EntrySelection {
  entry: ImportEntry;
  /** The index within `entry.steps`, for text that was split into several steps. */
  stepIndex?: number;
}

interface EntrySheetProps extends EntrySelection {
  review: ImportReview;
  onChange: (review: ImportReview) => void;
  onClose: () => void;
}

function getInitialKind(entry: ImportEntry) {
  return match<ImportEntry, ImportedLine["kind"]>(entry)
    .with({ kind: "doubtful" }, ({ draft }) => draft.target)
    .with({ kind: P.union("spice", "ingredient") }, ({ kind }) => kind)
    .with({ reason: "salt" }, () => "spice")
    .otherwise(() => "step");
}

/** Edits any entry of the review as a spice, an ingredient or a step. */
export function EntrySheet({ entry, stepIndex = 0, review, onChange, onClose }: EntrySheetProps) {
  const [kind, setKind] = useState(() => getInitialKind(entry));
  const doubt = entry.kind === "doubtful" ? entry.reason : null;
  const steps = entry.kind === "step" ? entry.steps : [{ text: entry.sourceText, minutes: null }];
  // Changing the kind or skipping applies to the whole entry, and so to the other steps too.
  const isSplit = steps.length > 1;

  function commitReview(nextReview: ImportReview) {
    onChange(nextReview);
    onClose();
  }

  function getSheetOptions<Line>(toImportedLine: (line: Line) => ImportedLine) {
    const options: FormSheetOptions<Line> = {
      title: doubt ? "Fix this line" : "Edit this line",
      subtitle: doubt ? DOUBT_MESSAGES[doubt] : undefined,
      renderHeader: (confirmDiscard) =>
        !isSplit && (
          <>
            <Notice icon={Quote} tone={doubt ? "warning" : "muted"} message={entry.sourceText} />
            <SegmentedControl
              label="Kind of line"
              optionRole="tab"
              options={LINE_KINDS}
              getOptionLabel={(option) => LINE_KIND_LABELS[option]}
              value={kind}
              onSelect={(option) => option !== kind && confirmDiscard(() => setKind(option))}
            />
          </>
        ),
      onClose,
      onSubmit: (line) => commitReview(replaceEntry(review, entry.id, toImportedLine(line))),
    };
    if (doubt === "multipleItems") {
      options.onAddAnother = (line) =>
        onChange(insertEntry(review, entry.id, toImportedLine(line)));
    } else if (!isSplit) {
      options.secondaryAction = {
        label: "Skip",
        onPress: () => commitReview(setEntrySkipped(review, entry.id, true)),
      };
    }
    return options;
  }

  return match(kind)
    .with("spice", () => (
      <SpiceLineSheet
        {...getSheetOptions((line: SpiceLine) => ({ kind: "spice", line }))}
        draftValues={getSpiceValues(entry)}
      />
    ))
    .with("ingredient", () => (
      <IngredientLineSheet
        {...getSheetOptions((line: IngredientLine) => ({ kind: "ingredient", line }))}
        draftValues={getIngredientValues(entry)}
      />
    ))
    .with("step", () => (
      <StepSheet
        {...getSheetOptions((line: Step) => ({
          kind: "step",
          steps: steps.map((step, index) => (index === stepIndex ? line : step)),
        }))}
        line={steps[stepIndex]}
      />
    ))
    .exhaustive();
}
