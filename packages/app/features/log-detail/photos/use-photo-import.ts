import { useAddPhotos } from "@dabba/app/data/photos/queries";
import { useServices } from "@dabba/app/provider/services";
import type { PhotoSource } from "@dabba/app/services/photo-picker";
import { useMutation } from "@tanstack/react-query";

/** Picks up to `maxCount` photos and adds them to a log. */
export function usePhotoImport(logId: string, maxCount: number) {
  const { photoPicker } = useServices();
  const addPhotos = useAddPhotos();
  const pickPhotos = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhotos({ logId, source, maxCount }),
    meta: { errorMessage: "Couldn't get the photo." },
    onSuccess: (result) => {
      if (result.status === "picked") addPhotos.mutate({ logId, uris: result.uris });
    },
  });

  return {
    importPhotos: pickPhotos.mutate,
    isImporting: pickPhotos.isPending || addPhotos.isPending,
    // Only the camera needs a permission.
    isCameraDenied: pickPhotos.data?.status === "denied",
    clearDenial: pickPhotos.reset,
  };
}
