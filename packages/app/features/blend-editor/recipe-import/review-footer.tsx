import { formatCount } from "@dabba/domain/format-count";
import type { NamedRecipe } from "@dabba/domain/model/recipe";
import {
  buildImportedRecipe,
  listUnresolvedEntries,
} from "@dabba/domain/recipe-import/edit-review";
import type { ImportReview } from "@dabba/domain/recipe-import/review";
import { Button } from "@dabba/ui/elements/button";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { ScreenFooter } from "@dabba/ui/elements/screen";
import { useState } from "react";

interface ReviewFooterProps {
  review: ImportReview;
  replacesLines: boolean;
  onImport: (recipe: NamedRecipe) => void;
}

/** Returns one sentence for each thing that importing `review` would lose or assume. */
function listWarnings(review: ImportReview, replacesLines: boolean): string[] {
  const unresolvedCount = listUnresolvedEntries(review).length;
  return [
    replacesLines && "It replaces the spices, ingredients and steps now in the editor.",
    unresolvedCount > 0 && `${formatCount(unresolvedCount, "unchecked line")} will be left out.`,
    review.servingsDoubt !== null &&
      `The amounts will be taken as ${formatCount(review.servings, "serving")}.`,
  ].filter((warning) => warning !== false);
}

export function ReviewFooter({ review, replacesLines, onImport }: ReviewFooterProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = listWarnings(review, replacesLines);

  function importReview() {
    onImport(buildImportedRecipe(review));
  }

  return (
    <ScreenFooter>
      <Button
        label="Use this recipe"
        onPress={warnings.length > 0 ? () => setIsConfirming(true) : importReview}
      />
      {isConfirming && (
        <ConfirmDialog
          title={replacesLines ? "Replace with this recipe?" : "Use it as it is?"}
          message={warnings.join(" ")}
          actions={[
            replacesLines
              ? { label: "Replace", variant: "destructive", onPress: importReview }
              : { label: "Use anyway", onPress: importReview },
          ]}
          cancelLabel="Keep checking"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}
