import type { Executor } from "@dabba/app/db/database";
import { type EditorTarget, editorDrafts } from "@dabba/app/db/schema/drafts";
import { type BlendFormValues, blendDraftSchema } from "@dabba/domain/forms/blend-form";
import { eq } from "drizzle-orm";

export interface EditorDraft {
  /** Resuming must save to this target, which can differ from the one that opened the editor. */
  target: EditorTarget;
  formValues: BlendFormValues;
}

/** Returns the blend whose draft `target` uses, or null for the draft of a new blend. */
export function getTargetBlendId(target: EditorTarget): string | null {
  return target.kind === "new" ? null : target.blendId;
}

/** Returns null if there is no draft, or if it no longer has the shape of the form. */
export async function findDraft(
  executor: Executor,
  blendId: string | null,
): Promise<(EditorDraft & { updatedAt: number }) | null> {
  const [row] = await executor
    .select()
    .from(editorDrafts)
    .where(eq(editorDrafts.key, getDraftKey(blendId)));
  const formValues = blendDraftSchema.safeParse(row?.formValues).data;
  return row && formValues ? { target: row.target, formValues, updatedAt: row.updatedAt } : null;
}

export async function saveDraft(executor: Executor, draft: EditorDraft): Promise<void> {
  const blendId = getTargetBlendId(draft.target);
  const values = { ...draft, updatedAt: Date.now() };
  await executor
    .insert(editorDrafts)
    .values({ ...values, key: getDraftKey(blendId), blendId })
    .onConflictDoUpdate({ target: editorDrafts.key, set: values });
}

export async function deleteDraft(executor: Executor, blendId: string | null): Promise<void> {
  await executor.delete(editorDrafts).where(eq(editorDrafts.key, getDraftKey(blendId)));
}

function getDraftKey(blendId: string | null): string {
  return blendId ?? "new";
}
