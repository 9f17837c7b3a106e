import { findVersion } from "@dabba/app/data/blends/version-repository";
import type { Executor } from "@dabba/app/db/database";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { servingsSchema } from "@dabba/domain/schemas/recipe";
import { readLogs } from "./detail-repository";

export interface CookRequest {
  versionId: string;
  /** Defaults to the version's base servings. */
  servings?: number;
  /** A log whose adjustments are repeated. It is ignored if its version or servings differ. */
  sourceLogId?: string;
}

/** Returns the content that a log started from this request would have. */
export async function findCookPlan(
  executor: Executor,
  { versionId, servings, sourceLogId }: CookRequest,
) {
  const version = await findVersion(executor, versionId);
  if (!version) return null;
  const { blendId, number: versionNumber, recipe } = version;
  const snapshot = scaleRecipe(recipe, servingsSchema.parse(servings ?? recipe.baseServings));

  const sourceLog = sourceLogId ? (await readLogs(executor, [sourceLogId])).get(sourceLogId) : null;
  const isSameCook =
    sourceLog?.versionId === versionId && sourceLog.snapshot.servings === snapshot.servings;
  return { blendId, versionNumber, snapshot, adjustments: isSameCook ? sourceLog.adjustments : [] };
}
