import { DiscardDialog } from "@dabba/app/components/discard-dialog";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import type { NamedRecipe } from "@dabba/domain/model/recipe";
import type { ImportReview } from "@dabba/domain/recipe-import/review";
import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { PasteStep } from "./paste-step";
import { ReviewBody } from "./review-body";
import { ReviewFooter } from "./review-footer";

interface RecipeImportProps {
  /** Unless it is empty, it takes precedence over the recipe's title. */
  blendName: string;
  /** True if the form already has lines, which the import would replace. */
  replacesLines: boolean;
  onImport: (recipe: NamedRecipe) => void;
  onClose: () => void;
}

/** The two steps of importing a recipe: pasting its text, then reviewing what was parsed. */
export function RecipeImport({ blendName, replacesLines, onImport, onClose }: RecipeImportProps) {
  const [text, setText] = useState("");
  const [parsedReview, setParsedReview] = useState<ImportReview | null>(null);
  const [editedReview, setEditedReview] = useState<ImportReview | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const review = editedReview ?? parsedReview;

  function leaveStep() {
    if (!review) onClose();
    setParsedReview(null);
    setEditedReview(null);
    setIsConfirming(false);
  }

  function requestLeaveStep() {
    const hasInput = review ? editedReview !== null : text.trim() !== "";
    if (hasInput) setIsConfirming(true);
    else leaveStep();
  }

  usePreventRemove(true, requestLeaveStep);

  return (
    <>
      <ScreenHeader
        title={review ? "Check the recipe" : "Paste a recipe"}
        onLeadingPress={requestLeaveStep}
      />
      {review ? (
        <>
          <ReviewBody review={review} onChange={setEditedReview} />
          <ReviewFooter review={review} replacesLines={replacesLines} onImport={onImport} />
        </>
      ) : (
        <PasteStep
          text={text}
          onChangeText={setText}
          onParse={(result) => setParsedReview({ ...result, name: blendName || result.name })}
        />
      )}
      {isConfirming && (
        <DiscardDialog
          title={review ? "Discard your corrections?" : "Discard this text?"}
          message="Nothing has been added to the blend yet."
          onDiscard={leaveStep}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
