import { useDatabase } from "@dabba/app/provider/database";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { type EditorParams, findEditorContent } from "./editor-content";
import { deleteDraft, type EditorDraft, saveDraft } from "./repository";

/**
 * Reads what the editor opens on once for each mount, so that its own autosaves neither re-render
 * it nor appear as a draft to resume.
 */
export function useEditorContent(params: EditorParams) {
  const database = useDatabase();
  const mountId = useId();
  return useQuery({
    queryKey: ["editor", params, mountId],
    queryFn: () => findEditorContent(database, params),
    gcTime: 0,
  });
}

export function useSaveDraft() {
  const database = useDatabase();
  return useMutation({
    mutationFn: (draft: EditorDraft) => saveDraft(database, draft),
    meta: { errorMessage: "Couldn't keep a draft of your changes." },
  });
}

export function useDeleteDraft() {
  const database = useDatabase();
  return useMutation({
    mutationFn: (blendId: string | null) => deleteDraft(database, blendId),
    meta: { errorMessage: "Couldn't discard the draft." },
  });
}
