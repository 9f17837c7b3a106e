import { deleteDraft, getTargetBlendId } from "@dabba/app/data/drafts/repository";
import { checkVersionLimit } from "@dabba/app/data/limits/repository";
import type { Database, Executor } from "@dabba/app/db/database";
import type { EditorTarget } from "@dabba/app/db/schema/drafts";
import { blends, blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import type { NamedRecipe, Recipe } from "@dabba/domain/model/recipe";
import { getNameKey } from "@dabba/domain/name-key";
import { isSameRecipe } from "@dabba/domain/recipe/is-same-recipe";
import { nameSchema, recipeSchema } from "@dabba/domain/schemas/recipe";
import { eq, max } from "drizzle-orm";
import { findVersion, insertVersions, replaceRecipe } from "./version-repository";

export interface SaveBlendInput {
  target: EditorTarget;
  recipe: NamedRecipe;
}

export interface SavedBlend {
  blendId: string;
  versionId: string;
  versionNumber: number;
}

/**
 * Stores the editor's content and deletes its draft. An edit overwrites its version unless that
 * version has logs or was deleted; every other save appends a version, subject to the free limit.
 * A repeated call with the same `newVersionId` edits the version that the first call created.
 */
export async function saveBlend(
  database: Database,
  input: SaveBlendInput,
  newVersionId = database.createId(),
): Promise<SavedBlend> {
  const { target } = input;
  const name = nameSchema.parse(input.recipe.name);
  const recipe = recipeSchema.parse(input.recipe);

  return database.transaction(async (transaction) => {
    const version =
      (await findVersion(transaction, newVersionId)) ??
      (target.kind === "edit" ? await findVersion(transaction, target.versionId) : null);
    const blendId = version?.blendId ?? getTargetBlendId(target) ?? transaction.createId();

    await upsertBlend(transaction, blendId, name);
    await deleteDraft(transaction, getTargetBlendId(target));

    const isUnchanged = version !== null && isSameRecipe(version.recipe, recipe);
    if (!version || (version.logCount > 0 && !isUnchanged)) {
      const parentLogId = await findParentLogId(transaction, target);
      return appendVersion(transaction, { id: newVersionId, blendId, parentLogId, recipe });
    }
    if (version.logCount === 0) await replaceRecipe(transaction, version.id, recipe);
    return { blendId, versionId: version.id, versionNumber: version.number };
  });
}

async function upsertBlend(transaction: Executor, id: string, name: string) {
  const names = { name, nameKey: getNameKey(name) };
  await transaction
    .insert(blends)
    .values({ id, ...names, createdAt: Date.now() })
    .onConflictDoUpdate({ target: blends.id, set: names });
}

/** A draft can outlive the log that it improves on. */
async function findParentLogId(transaction: Executor, target: EditorTarget) {
  if (target.kind !== "improve") return null;
  const logCount = await transaction.$count(cookLogs, eq(cookLogs.id, target.logId));
  return logCount > 0 ? target.logId : null;
}

async function appendVersion(
  transaction: Executor,
  version: { id: string; blendId: string; parentLogId: string | null; recipe: Recipe },
): Promise<SavedBlend> {
  const { id, blendId } = version;
  await checkVersionLimit(transaction, blendId);
  const [highest] = await transaction
    .select({ number: max(blendVersions.number) })
    .from(blendVersions)
    .where(eq(blendVersions.blendId, blendId));
  const number = (highest?.number ?? 0) + 1;
  await insertVersions(transaction, [{ ...version, number, createdAt: Date.now() }]);
  return { blendId, versionId: id, versionNumber: number };
}
