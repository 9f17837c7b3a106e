import type { EditorSource } from "@dabba/app/data/drafts/editor-content";

/** True when improving on a log, and for a draft whose version was deleted. */
function isNewVersion({ target, blend }: EditorSource): boolean {
  if (target.kind === "edit") return target.versionId !== blend?.version.id;
  return target.kind === "improve";
}

export function getEditorTitle(source: EditorSource): string {
  if (!source.blend) return "New blend";
  return isNewVersion(source) ? `Version ${source.blend.nextVersionNumber}` : "Edit blend";
}

/** Explains why Save creates a version. Returns null if it never does. */
export function getVersionNotice(source: EditorSource): string | null {
  if (!source.blend) return null;
  const { version, nextVersionNumber } = source.blend;
  if (source.log) {
    return `This starts from version ${version.number}, which you cooked, and is saved as version ${nextVersionNumber}.`;
  }
  if (isNewVersion(source)) return `This draft is saved as version ${nextVersionNumber}.`;
  if (version.logCount === 0) return null;
  return `You have cooked version ${version.number}, so changes are saved as version ${nextVersionNumber}.`;
}

export function getSaveLabel(source: EditorSource, isRecipeChanged: boolean): string {
  if (!source.blend) return "Save";
  const { version, nextVersionNumber } = source.blend;
  const createsVersion = isNewVersion(source) || (version.logCount > 0 && isRecipeChanged);
  return createsVersion ? `Save as version ${nextVersionNumber}` : "Save";
}
