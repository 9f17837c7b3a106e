import { groupBy } from "../group-by";
import { isSameRecipe } from "../recipe/is-same-recipe";
import type { BackupRecords, BackupVersion } from "./document";

/**
 * Removes the versions that are already stored, and gives the others free numbers. `records.logs`
 * must hold only the logs to insert.
 *
 * A stored version may have been edited in place after the backup. A log must refer to the recipe
 * that was cooked, so it then takes a stored version with that recipe, or a copy under a new id.
 */
export function mergeVersions(
  records: BackupRecords,
  storedVersions: BackupVersion[],
  createId: () => string,
): BackupRecords {
  const storedById = new Map(storedVersions.map((version) => [version.id, version]));
  const storedByBlendId = groupBy(storedVersions, ({ blendId }) => blendId);
  const cookedVersionIds = new Set(records.logs.map(({ versionId }) => versionId));
  const replacementIds = new Map<string, string>();
  const versions: BackupVersion[] = [];

  for (const version of records.versions) {
    const storedVersion = storedById.get(version.id);
    const isEquivalent = ({ blendId, recipe }: BackupVersion) =>
      blendId === version.blendId && isSameRecipe(recipe, version.recipe);

    if (!storedVersion) {
      versions.push(version);
    } else if (cookedVersionIds.has(version.id) && !isEquivalent(storedVersion)) {
      const equivalentVersion = storedByBlendId.get(version.blendId)?.find(isEquivalent);
      const id = equivalentVersion?.id ?? createId();
      if (!equivalentVersion) versions.push({ ...version, id });
      replacementIds.set(version.id, id);
    }
  }

  return {
    ...records,
    versions: [...groupBy(versions, ({ blendId }) => blendId)].flatMap(([blendId, group]) =>
      assignNumbers(group, storedByBlendId.get(blendId) ?? []),
    ),
    logs: records.logs.map((log) => ({
      ...log,
      versionId: replacementIds.get(log.versionId) ?? log.versionId,
    })),
  };
}

/** In ascending order, a version of one blend keeps its number if free, or takes the highest + 1. */
function assignNumbers(versions: BackupVersion[], storedVersions: BackupVersion[]) {
  const takenNumbers = new Set(storedVersions.map(({ number }) => number));
  let highestNumber = Math.max(0, ...takenNumbers);

  return [...versions]
    .sort((left, right) => left.number - right.number)
    .map((version) => {
      const number = takenNumbers.has(version.number) ? highestNumber + 1 : version.number;
      takenNumbers.add(number);
      highestNumber = Math.max(highestNumber, number);
      return { ...version, number };
    });
}
