import { type DeletedLogs, deleteLogs } from "@dabba/app/data/logs/repository";
import type { Database, Executor } from "@dabba/app/db/database";
import { logPhotos } from "@dabba/app/db/schema/log-records";
import { blends, blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import { desc, eq, inArray } from "drizzle-orm";
import {
  type BlendVersion,
  findVersion,
  selectVersionLogCount,
  type VersionSummary,
} from "./version-repository";

export interface BestLog {
  id: string;
  cookedAt: number;
  servings: number;
  versionId: string;
  versionNumber: number;
  photoPath: string | null;
}

export interface BlendDetail {
  id: string;
  name: string;
  archived: boolean;
  logCount: number;
  bestLog: BestLog | null;
  /** Newest first. */
  versions: VersionSummary[];
  /** The number that a new version would take. */
  nextVersionNumber: number;
  /** The requested version, or the latest if none was requested or it no longer exists. */
  version: BlendVersion;
}

export async function findBlend(
  executor: Executor,
  blendId: string,
  versionId?: string,
): Promise<BlendDetail | null> {
  const blend = await executor.query.blends.findFirst({
    columns: { id: true, name: true, archived: true },
    where: eq(blends.id, blendId),
    with: {
      versions: {
        columns: { id: true, number: true, createdAt: true },
        extras: selectVersionLogCount(executor),
        orderBy: desc(blendVersions.number),
      },
      bestLog: {
        columns: { id: true, cookedAt: true, servings: true, versionId: true },
        with: {
          version: { columns: { number: true } },
          photos: { columns: { path: true }, orderBy: logPhotos.sequence, limit: 1 },
        },
      },
    },
  });
  const latestVersion = blend?.versions[0];
  if (!blend || !latestVersion) return null;

  const selected = blend.versions.find(({ id }) => id === versionId) ?? latestVersion;
  const version = await findVersion(executor, selected.id);
  const { bestLog } = blend;
  return (
    version && {
      ...blend,
      version,
      nextVersionNumber: latestVersion.number + 1,
      logCount: blend.versions.reduce((total, { logCount }) => total + logCount, 0),
      bestLog: bestLog && {
        id: bestLog.id,
        cookedAt: bestLog.cookedAt,
        servings: bestLog.servings,
        versionId: bestLog.versionId,
        versionNumber: bestLog.version.number,
        photoPath: bestLog.photos[0]?.path ?? null,
      },
    }
  );
}

export async function setBlendArchived(executor: Executor, blendId: string, archived: boolean) {
  await executor.update(blends).set({ archived }).where(eq(blends.id, blendId));
}

/** Marks `logId` as the best of its blend, replacing any other, or removes its mark. */
export async function setBestLog(executor: Executor, logId: string, isBest: boolean) {
  if (!isBest) {
    await executor.update(blends).set({ bestLogId: null }).where(eq(blends.bestLogId, logId));
    return;
  }
  const blendIdQuery = executor
    .select({ blendId: cookLogs.blendId })
    .from(cookLogs)
    .where(eq(cookLogs.id, logId));
  await executor.update(blends).set({ bestLogId: logId }).where(inArray(blends.id, blendIdQuery));
}

/** Deletes a blend with its versions, draft and logs. */
export function deleteBlend(database: Database, blendId: string): Promise<DeletedLogs> {
  return database.transaction(async (transaction) => {
    const deletedLogs = await deleteLogs(transaction, eq(cookLogs.blendId, blendId));
    await transaction.delete(blends).where(eq(blends.id, blendId));
    return deletedLogs;
  });
}
