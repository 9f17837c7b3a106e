import { QueryContent } from "@dabba/app/components/query-content";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import type { EditorContent, EditorParams } from "@dabba/app/data/drafts/editor-content";
import { useDeleteDraft, useEditorContent } from "@dabba/app/data/drafts/queries";
import { getTargetBlendId } from "@dabba/app/data/drafts/repository";
import { Screen } from "@dabba/ui/elements/screen";
import { memo, useState } from "react";
import { BlendEditor } from "./blend-editor";
import { ResumeDraftDialog } from "./resume-draft-dialog";
import { BlendEditorSkeleton } from "./skeleton";

export function BlendEditorScreen({ params }: { params: EditorParams }) {
  return (
    <Screen>
      <QueryContent
        query={useEditorContent(params)}
        subject={params.logId ? "this log" : "this blend"}
        skeleton={<BlendEditorSkeleton />}
        fallbackHeader={<ScreenHeader leadingButton="close" />}
      >
        {(content) => <ResumableEditor {...content} />}
      </QueryContent>
    </Screen>
  );
}

const ResumableEditor = memo(function ResumableEditor({ source, draft }: EditorContent) {
  const [draftChoice, setDraftChoice] = useState<"resume" | "discard" | null>(null);
  const { mutate: deleteDraft } = useDeleteDraft();

  function discardDraft() {
    deleteDraft(getTargetBlendId(source.target));
    setDraftChoice("discard");
  }

  if (draft && draftChoice === "resume") {
    return <BlendEditor key="draft" source={draft.source} draftValues={draft.formValues} />;
  }
  return (
    <>
      <BlendEditor source={source} />
      {draft && draftChoice === null && (
        <ResumeDraftDialog
          name={draft.formValues.name}
          versionNumber={draft.source.blend?.version.number}
          updatedAt={draft.updatedAt}
          onResume={() => setDraftChoice("resume")}
          onDiscard={discardDraft}
        />
      )}
    </>
  );
});
