import { useLogMutation } from "@dabba/app/data/logs/queries";
import { useLogCleanup } from "@dabba/app/data/logs/use-log-cleanup";
import { useServices } from "@dabba/app/provider/services";
import { addPhoto, deletePhoto } from "./repository";

/** Adds picked images in order. A failed copy leaves no row, and a failed insert leaves no file. */
export function useAddPhotos(logId: string) {
  const { photoStorage } = useServices();
  const releaseLogResources = useLogCleanup();

  return useLogMutation(logId, "Couldn't add the photo.", async (database, _, uris: string[]) => {
    for (const sourceUri of uris) {
      const path = await photoStorage.importPhoto(sourceUri);
      try {
        await addPhoto(database, logId, path);
      } catch (error) {
        await releaseLogResources({ photoPaths: [path] });
        throw error;
      }
    }
  });
}

export function useDeletePhoto(logId: string) {
  const releaseLogResources = useLogCleanup();
  return useLogMutation(logId, "Couldn't remove the photo.", async (database, _, photoId: string) =>
    releaseLogResources({ photoPaths: await deletePhoto(database, photoId) }),
  );
}
