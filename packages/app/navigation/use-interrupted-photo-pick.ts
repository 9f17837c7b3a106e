import { useAddPhotos } from "@dabba/app/data/photos/queries";
import { useServices } from "@dabba/app/provider/services";
import { useRouter } from "expo-router";
import { useEffect } from "react";

/** Adds the photos that were picked while the Activity was destroyed, and opens their log. */
export function useInterruptedPhotoPick(): void {
  const { photoPicker, crashReporter } = useServices();
  const { mutate: addPhotos } = useAddPhotos();
  const router = useRouter();

  useEffect(() => {
    photoPicker.takeInterruptedPick().then((pick) => {
      if (!pick) return;
      addPhotos(pick);
      router.navigate(`/logs/${pick.logId}`);
    }, crashReporter.captureError);
  }, [photoPicker, crashReporter, addPhotos, router]);
}
