import { type AdjustmentInput, saveAdjustment } from "@dabba/app/data/adjustments/repository";
import { findBlend } from "@dabba/app/data/blends/repository";
import { type SavedBlend, saveBlend } from "@dabba/app/data/blends/save-blend";
import { findVersion, insertVersions } from "@dabba/app/data/blends/version-repository";
import { buildCookLogRow } from "@dabba/app/data/logs/log-row";
import { setRating } from "@dabba/app/data/logs/repository";
import { addPhoto } from "@dabba/app/data/photos/repository";
import { type StockInput, saveStockItem } from "@dabba/app/data/stock/repository";
import type { Database } from "@dabba/app/db/database";
import { RecordNotFoundError } from "@dabba/app/db/errors";
import { entitlement } from "@dabba/app/db/schema/entitlement";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import { type CookStatus, RATING_AXES, type Ratings } from "@dabba/domain/model/cook-log";
import type { NamedRecipe, Recipe } from "@dabba/domain/model/recipe";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { buildRecipe } from "@dabba/domain/test/builders";

/** `buildRecipe(overrides)`, named "Weeknight curry" by default. */
export function buildNamedRecipe(overrides: Partial<NamedRecipe> = {}): NamedRecipe {
  return { name: "Weeknight curry", ...buildRecipe(), ...overrides };
}

/** Stores `buildNamedRecipe(overrides)` as version 1 of a new blend. */
export function seedBlend(database: Database, overrides: Partial<NamedRecipe> = {}) {
  return saveBlend(database, { target: { kind: "new" }, recipe: buildNamedRecipe(overrides) });
}

/** Appends the blend's latest recipe with `overrides` as a new version, ignoring the free limit. */
export async function seedVersion(
  database: Database,
  { blendId }: { blendId: string },
  overrides: Partial<Recipe> = {},
): Promise<SavedBlend> {
  const blend = await findBlend(database, blendId);
  if (!blend) throw new RecordNotFoundError("blends", blendId);
  const versionId = database.createId();
  const version = {
    id: versionId,
    blendId,
    number: blend.nextVersionNumber,
    parentLogId: null,
    createdAt: Date.now(),
    recipe: { ...blend.version.recipe, ...overrides },
  };
  await insertVersions(database, [version]);
  return { blendId, versionId, versionNumber: blend.nextVersionNumber };
}

interface CookLogOverrides {
  servings?: number;
  cookedAt?: number;
  status?: CookStatus;
  note?: string;
  ratings?: Ratings;
  photoPaths?: string[];
  adjustments?: AdjustmentInput[];
}

/**
 * Stores a log of a version, ignoring the free limit, and returns its id. By default it is finished
 * and was cooked now for the base servings.
 */
export async function seedCookLog(
  database: Database,
  { versionId }: { versionId: string },
  overrides: CookLogOverrides = {},
): Promise<string> {
  const version = await findVersion(database, versionId);
  if (!version) throw new RecordNotFoundError("blend_versions", versionId);
  const { blendId, recipe } = version;
  const { cookedAt = Date.now(), status = "finished", note = "" } = overrides;
  const id = database.createId();
  const snapshot = scaleRecipe(recipe, overrides.servings ?? recipe.baseServings);

  await database
    .insert(cookLogs)
    .values(buildCookLogRow({ id, blendId, versionId, cookedAt, status, note, snapshot }));
  for (const axis of RATING_AXES) {
    const value = overrides.ratings?.[axis];
    if (value) await setRating(database, id, { axis, value });
  }
  for (const path of overrides.photoPaths ?? []) await addPhoto(database, id, path);
  for (const input of overrides.adjustments ?? []) await saveAdjustment(database, id, input);
  return id;
}

/** Stores `logCount` logs of a version and returns their ids, oldest first. */
export async function seedCookLogs(
  database: Database,
  version: { versionId: string },
  logCount: number,
  overrides: CookLogOverrides = {},
): Promise<string[]> {
  const logIds: string[] = [];
  while (logIds.length < logCount) logIds.push(await seedCookLog(database, version, overrides));
  return logIds;
}

/** Stores a stock item, by default unopened cumin that is in stock, and returns its id. */
export async function seedStockItem(database: Database, overrides: Partial<StockInput> = {}) {
  const item = { name: "Cumin", inStock: true, openedOn: null, note: null, ...overrides };
  return saveStockItem(database, item);
}

/** Turns Pro on or off without a purchase. */
export async function seedPro(database: Database, isPro = true): Promise<void> {
  await database
    .insert(entitlement)
    .values({ installId: database.createId(), isPro })
    .onConflictDoUpdate({ target: entitlement.id, set: { isPro } });
}
