import { useSaveBlend } from "@dabba/app/data/blends/queries";
import type { SavedBlend } from "@dabba/app/data/blends/save-blend";
import type { EditorSource } from "@dabba/app/data/drafts/editor-content";
import { useDeleteDraft, useSaveDraft } from "@dabba/app/data/drafts/queries";
import { getTargetBlendId } from "@dabba/app/data/drafts/repository";
import { useLimitHandler } from "@dabba/app/navigation/use-limit-handler";
import { hasFormChanges, hasRecipeChanges } from "@dabba/domain/forms/blend-form";
import type { NamedRecipe } from "@dabba/domain/model/recipe";
import { sortSpicesByPhase } from "@dabba/domain/recipe/group-spices-by-phase";
import { Button } from "@dabba/ui/elements/button";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { ScreenFooter } from "@dabba/ui/elements/screen";
import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import type { BlendForm } from "./blend-form";
import { getSaveLabel } from "./editor-labels";
import { useDraftAutosave } from "./use-draft-autosave";
import { useExitGuard } from "./use-exit-guard";

/** Handles each exit from the editor: saving, discarding the changes or keeping a draft. */
export function EditorFooter({ form, source }: { form: BlendForm; source: EditorSource }) {
  const { target, baseValues } = source;
  const { isChanged, isRecipeChanged } = useWatch({
    control: form.control,
    compute: (values) => ({
      isChanged: hasFormChanges(values, baseValues),
      isRecipeChanged: hasRecipeChanges(values, baseValues),
    }),
  });
  const autosave = useDraftAutosave(form, source);
  const exitGuard = useExitGuard(isChanged);
  const handleLimit = useLimitHandler();
  const saveBlend = useSaveBlend();
  const saveDraft = useSaveDraft();
  const deleteDraft = useDeleteDraft();

  function openSavedBlend({ blendId, versionId }: SavedBlend) {
    const href = { pathname: "/blends/[blendId]", params: { blendId, versionId } } as const;
    exitGuard.disable();
    // `dismissTo` reuses the detail screen under the editor, which for a duplicate is its source.
    if (target.kind === "new") router.replace(href);
    else router.dismissTo(href);
  }

  function saveRecipe(recipe: NamedRecipe) {
    autosave.pause();
    saveBlend.mutate(
      { target, recipe: { ...recipe, spices: sortSpicesByPhase(recipe.spices) } },
      {
        onSuccess: openSavedBlend,
        onError(error) {
          autosave.resume();
          handleLimit(error, () => saveRecipe(recipe));
        },
      },
    );
  }

  function keepDraft() {
    saveDraft.mutate({ target, formValues: form.getValues() }, { onSuccess: exitGuard.confirm });
  }

  function discardChanges() {
    autosave.pause();
    deleteDraft.mutate(getTargetBlendId(target));
    exitGuard.confirm();
  }

  return (
    <ScreenFooter>
      <Button
        label={getSaveLabel(source, isRecipeChanged)}
        isLoading={saveBlend.isPending}
        onPress={() => form.handleSubmit(saveRecipe)()}
      />
      {exitGuard.isConfirming && (
        <ConfirmDialog
          title="Leave without saving?"
          message="You can keep your changes as a draft and finish them later."
          actions={[
            { label: "Keep as draft", variant: "secondary", onPress: keepDraft },
            { label: "Discard", variant: "destructive", onPress: discardChanges },
          ]}
          cancelLabel="Keep editing"
          onCancel={exitGuard.cancel}
        />
      )}
    </ScreenFooter>
  );
}
