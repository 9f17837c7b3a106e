import { useLogMutation } from "@dabba/app/data/logs/queries";
import { useLogCleanup } from "@dabba/app/data/logs/use-log-cleanup";
import { NOTEBOOK_KEY } from "@dabba/app/data/notebook-queries";
import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import { useServices } from "@dabba/app/provider/services";
import type { PickedPhotos } from "@dabba/app/services/photo-picker";
import { addPhoto, deletePhoto } from "./repository";

/** Adds picked images in order. A failed copy leaves no row, and a failed insert leaves no file. */
export function useAddPhotos() {
  const { photoStorage } = useServices();
  const releaseLogResources = useLogCleanup();

  return useDatabaseMutation({
    affectedKey: NOTEBOOK_KEY,
    errorMessage: "Couldn't add the photo.",
    async write(database, { logId, uris }: PickedPhotos) {
      for (const sourceUri of uris) {
        const path = await photoStorage.importPhoto(sourceUri);
        try {
          await addPhoto(database, logId, path);
        } catch (error) {
          await releaseLogResources({ photoPaths: [path] });
          throw error;
        }
      }
    },
  });
}

export function useDeletePhoto(logId: string) {
  const releaseLogResources = useLogCleanup();
  return useLogMutation(logId, "Couldn't remove the photo.", async (database, _, photoId: string) =>
    releaseLogResources({ photoPaths: await deletePhoto(database, photoId) }),
  );
}
