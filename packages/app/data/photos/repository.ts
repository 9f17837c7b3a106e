import type { Database, Executor } from "@dabba/app/db/database";
import { logPhotos } from "@dabba/app/db/schema/log-records";
import { MAX_PHOTO_COUNT } from "@dabba/domain/model/cook-log";
import { eq } from "drizzle-orm";

/** Appends the stored file at `path` to a log's photos. Rejects if the log has the maximum. */
export function addPhoto(database: Database, logId: string, path: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const photoCount = await transaction.$count(logPhotos, eq(logPhotos.logId, logId));
    if (photoCount >= MAX_PHOTO_COUNT) {
      throw new RangeError(`Log ${logId} already has the maximum of ${MAX_PHOTO_COUNT} photos`);
    }
    await transaction
      .insert(logPhotos)
      .values({ id: transaction.createId(), logId, path, createdAt: Date.now() });
  });
}

/** Deletes a photo's row and returns the paths of the files to delete: none if it was gone. */
export async function deletePhoto(executor: Executor, photoId: string): Promise<string[]> {
  const rows = await executor
    .delete(logPhotos)
    .where(eq(logPhotos.id, photoId))
    .returning({ path: logPhotos.path });
  return rows.map((row) => row.path);
}
