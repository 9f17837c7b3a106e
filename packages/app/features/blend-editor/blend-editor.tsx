import { ScreenHeader } from "@dabba/app/components/screen-header";
import type { EditorSource } from "@dabba/app/data/drafts/editor-content";
import {
  type BlendFormValues,
  blendFormSchema,
  hasLines,
  toBlendFormValues,
} from "@dabba/domain/forms/blend-form";
import type { NamedRecipe } from "@dabba/domain/model/recipe";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { zodResolver } from "@hookform/resolvers/zod";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { EditorBody } from "./editor-body";
import { EditorFooter } from "./editor-footer";
import { getEditorTitle } from "./editor-labels";
import { RecipeImport } from "./recipe-import/recipe-import";

interface BlendEditorProps {
  source: EditorSource;
  /** The values of a resumed draft. */
  draftValues?: BlendFormValues;
}

/** Owns the form state, which outlives the fields while the recipe import replaces them. */
export function BlendEditor({ source, draftValues }: BlendEditorProps) {
  const form = useForm({
    resolver: zodResolver(blendFormSchema),
    defaultValues: draftValues ?? source.baseValues,
  });
  const [isImporting, setIsImporting] = useState(false);

  function applyImportedRecipe(recipe: NamedRecipe) {
    form.reset({ ...toBlendFormValues(recipe), saltPercent: form.getValues("saltPercent") });
    setIsImporting(false);
  }

  if (isImporting) {
    return (
      <RecipeImport
        blendName={form.getValues("name").trim()}
        replacesLines={hasLines(form.getValues())}
        onImport={applyImportedRecipe}
        onClose={() => setIsImporting(false)}
      />
    );
  }
  return (
    <>
      <ScreenHeader title={getEditorTitle(source)} leadingButton="close">
        <IconButton
          icon={ClipboardPaste}
          label="Paste a recipe"
          onPress={() => setIsImporting(true)}
        />
      </ScreenHeader>
      <EditorBody form={form} source={source} onImportPress={() => setIsImporting(true)} />
      <EditorFooter form={form} source={source} />
    </>
  );
}
