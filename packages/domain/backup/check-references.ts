import { match } from "ts-pattern";
import type { LogAdjustment } from "../model/cook-log";
import type { ScaledRecipe } from "../model/recipe";
import { BackupError } from "./backup-error";
import type { BackupRecords } from "./document";

/**
 * Throws `BackupError` unless keys are unique and every reference resolves within its own blend.
 * `stockId` is exempt, because a line keeps it after the stock item is deleted.
 */
export function checkReferences({ blends, versions, logs, stock }: BackupRecords): void {
  for (const records of [blends, versions, logs, stock]) {
    checkField("id", isUnique(records.map(({ id }) => id)));
  }
  checkField("number", isUnique(versions.map(({ blendId, number }) => `${number}:${blendId}`)));

  const blendIds = new Set(blends.map(({ id }) => id));
  const versionedBlendIds = new Set(versions.map(({ blendId }) => blendId));
  const blendIdByVersionId = new Map(versions.map(({ id, blendId }) => [id, blendId]));
  const blendIdByLogId = new Map(logs.map(({ id, blendId }) => [id, blendId]));
  const isNullOrLogOf = (blendId: string, logId: string | null) =>
    logId === null || blendIdByLogId.get(logId) === blendId;

  for (const blend of blends) {
    checkField("versions", versionedBlendIds.has(blend.id));
    checkField("bestLogId", isNullOrLogOf(blend.id, blend.bestLogId));
  }
  for (const version of versions) {
    checkField("blendId", blendIds.has(version.blendId));
    checkField("parentLogId", isNullOrLogOf(version.blendId, version.parentLogId));
  }
  for (const log of logs) {
    checkField("versionId", blendIdByVersionId.get(log.versionId) === log.blendId);
    checkField("comparedLogId", isNullOrLogOf(log.blendId, log.comparedLogId));
    for (const adjustment of log.adjustments) {
      checkField("lineIndex", hasValidLineIndex(adjustment, log.snapshot));
    }
  }
}

function checkField(fieldName: string, isValid: boolean) {
  if (isValid) return;
  const cause = new Error(`${fieldName} has a duplicate value or an unresolved reference`);
  throw new BackupError({ kind: "invalid-document" }, cause);
}

function isUnique(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

function hasValidLineIndex(adjustment: LogAdjustment, snapshot: ScaledRecipe): boolean {
  if (adjustment.target === "salt" || adjustment.lineIndex === null) return true;
  const lineCount = match(adjustment.target)
    .with("spice", () => snapshot.spices.length)
    .with("ingredient", () => snapshot.ingredients.length)
    .exhaustive();
  return adjustment.lineIndex < lineCount;
}
