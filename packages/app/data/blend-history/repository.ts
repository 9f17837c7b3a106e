import { type BlendVersion, listVersions } from "@dabba/app/data/blends/version-repository";
import { toRatings } from "@dabba/app/data/logs/detail-repository";
import type { Executor } from "@dabba/app/db/database";
import { blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import type { Ratings } from "@dabba/domain/model/cook-log";
import { eq } from "drizzle-orm";

export interface CookSummary {
  id: string;
  cookNumber: number;
  cookedAt: number;
  versionNumber: number;
  ratings: Ratings;
}

/** Every log of a blend, oldest first. It reads no snapshot, so 300 logs stay a small result. */
export async function listCookSummaries(
  executor: Executor,
  blendId: string,
): Promise<CookSummary[]> {
  const rows = await executor.query.cookLogs.findMany({
    columns: { id: true, cookedAt: true },
    where: eq(cookLogs.blendId, blendId),
    orderBy: [cookLogs.cookedAt, cookLogs.sequence],
    with: {
      version: { columns: { number: true } },
      ratings: { columns: { axis: true, value: true } },
    },
  });
  return rows.map(({ version, ratings, ...log }, index) => ({
    ...log,
    cookNumber: index + 1,
    versionNumber: version.number,
    ratings: toRatings(ratings),
  }));
}

/** Every version of a blend with its recipe, newest first. */
export function listVersionHistory(executor: Executor, blendId: string): Promise<BlendVersion[]> {
  return listVersions(executor, eq(blendVersions.blendId, blendId));
}
