import { useDatabase } from "@dabba/app/provider/database";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { deleteDraft, type EditorDraft, findDraft, saveDraft } from "./repository";

/**
 * Reads the draft of `blendId` (null for a new blend) once for each mount, so that the editor's own
 * autosaves neither re-render it nor appear as a draft to resume.
 */
export function useDraft(blendId: string | null) {
  const database = useDatabase();
  const mountId = useId();
  return useQuery({
    queryKey: ["draft", blendId, mountId],
    queryFn: () => findDraft(database, blendId),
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
