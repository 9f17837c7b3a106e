import {
  confirmServings,
  listUnresolvedEntries,
  setEntrySkipped,
} from "@dabba/domain/recipe-import/edit-review";
import type { ImportReview } from "@dabba/domain/recipe-import/review";
import { Deferred } from "@dabba/ui/elements/deferred";
import { ScreenBody } from "@dabba/ui/elements/screen";
import { useState } from "react";
import { DoubtfulSection } from "./doubtful-section";
import { type EntrySelection, EntrySheet } from "./entry-sheet";
import { ImportedSections } from "./imported-sections";
import { OmittedSection } from "./omitted-section";
import { ReviewSummary } from "./review-summary";

interface ReviewBodyProps {
  review: ImportReview;
  onChange: (review: ImportReview) => void;
}

/** Shows every entry of `review` in exactly one section. */
export function ReviewBody({ review, onChange }: ReviewBodyProps) {
  const [selection, setSelection] = useState<EntrySelection | null>(null);
  return (
    <ScreenBody>
      <ReviewSummary
        review={review}
        onConfirmServings={(servings) => onChange(confirmServings(review, servings))}
      />
      <DoubtfulSection
        entries={listUnresolvedEntries(review)}
        onSelect={setSelection}
        onSkip={(id) => onChange(setEntrySkipped(review, id, true))}
      />
      <ImportedSections entries={review.entries} onSelect={setSelection} />
      <Deferred>
        <OmittedSection
          entries={review.entries}
          onSelect={setSelection}
          onRestore={(id) => onChange(setEntrySkipped(review, id, false))}
        />
      </Deferred>
      {selection && (
        <EntrySheet
          {...selection}
          review={review}
          onChange={onChange}
          onClose={() => setSelection(null)}
        />
      )}
    </ScreenBody>
  );
}
