import { type BlendDetail, findBlend } from "@dabba/app/data/blends/repository";
import { findVersion } from "@dabba/app/data/blends/version-repository";
import { type CookLog, findLogContent } from "@dabba/app/data/logs/detail-repository";
import type { Executor } from "@dabba/app/db/database";
import type { EditorTarget } from "@dabba/app/db/schema/drafts";
import {
  type BlendFormValues,
  formatDuplicateName,
  NEW_BLEND_FORM_VALUES,
  toBlendFormValues,
} from "@dabba/domain/forms/blend-form";
import type { NamedRecipe } from "@dabba/domain/model/recipe";
import { BLEND_TEMPLATES } from "@dabba/domain/templates/blend-templates";
import { match } from "ts-pattern";
import { findDraft, getTargetBlendId } from "./repository";

/** The editor route's params. With none, it opens an empty blend. */
export type EditorParams = {
  blendId?: string;
  versionId?: string;
  /** The log to improve on. */
  logId?: string;
  templateId?: string;
  /** The version to duplicate. */
  sourceVersionId?: string;
};

export interface EditorSource {
  target: EditorTarget;
  /** The values before any edit. */
  baseValues: BlendFormValues;
  /** Null for a new blend. */
  blend: BlendDetail | null;
  /** The log to improve on, if it still exists. */
  log: CookLog | null;
}

export interface EditorContent {
  source: EditorSource;
  /** An unsaved draft of the same blend, with the source that it was started from. */
  draft: { source: EditorSource; formValues: BlendFormValues; updatedAt: number } | null;
}

/** Returns null if `params` name a blend, log, version or template that does not exist. */
export async function findEditorContent(
  executor: Executor,
  params: EditorParams,
): Promise<EditorContent | null> {
  const source = await findRequestedSource(executor, params);
  if (!source) return null;
  const draft = await findDraft(executor, getTargetBlendId(source.target));
  const draftSource = draft && (await findTargetSource(executor, draft.target));
  return { source, draft: draft && draftSource && { ...draft, source: draftSource } };
}

async function findRequestedSource(
  executor: Executor,
  { blendId, versionId, logId, templateId, sourceVersionId }: EditorParams,
): Promise<EditorSource | null> {
  if (logId) {
    const log = await findLogContent(executor, logId);
    const blend = log && (await findBlend(executor, log.blendId, log.versionId));
    return blend && createBlendSource({ kind: "improve", blendId: blend.id, logId }, blend, log);
  }
  if (blendId) {
    const blend = await findBlend(executor, blendId, versionId);
    if (!blend) return null;
    return createBlendSource({ kind: "edit", blendId, versionId: blend.version.id }, blend);
  }
  if (sourceVersionId) {
    const version = await findVersion(executor, sourceVersionId);
    if (!version) return null;
    return createNewSource({ ...version.recipe, name: formatDuplicateName(version.blendName) });
  }
  if (templateId) {
    const template = BLEND_TEMPLATES.find(({ id }) => id === templateId);
    return template ? createNewSource(template.recipe) : null;
  }
  return createNewSource();
}

/** If the version or log of `target` was deleted, the source is the blend's latest version. */
function findTargetSource(executor: Executor, target: EditorTarget) {
  return match<EditorTarget, Promise<EditorSource | null>>(target)
    .with({ kind: "new" }, async () => createNewSource())
    .with({ kind: "edit" }, async ({ blendId, versionId }) => {
      const blend = await findBlend(executor, blendId, versionId);
      return blend && createBlendSource(target, blend);
    })
    .with({ kind: "improve" }, async ({ blendId, logId }) => {
      const log = await findLogContent(executor, logId);
      const blend = await findBlend(executor, blendId, log?.versionId);
      return blend && createBlendSource(target, blend, log);
    })
    .exhaustive();
}

function createNewSource(recipe?: NamedRecipe): EditorSource {
  const baseValues = recipe ? toBlendFormValues(recipe) : NEW_BLEND_FORM_VALUES;
  return { target: { kind: "new" }, baseValues, blend: null, log: null };
}

function createBlendSource(
  target: EditorTarget,
  blend: BlendDetail,
  log: CookLog | null = null,
): EditorSource {
  const baseValues = toBlendFormValues({ ...blend.version.recipe, name: blend.name });
  return { target, baseValues, blend, log };
}
