import { useServices } from "@dabba/app/provider/services";
import { useMutation } from "@tanstack/react-query";
import pTimeout from "p-timeout";
import { useState } from "react";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { toast } from "sonner-native";
import type { CaptureTarget } from "./capture-view";

const RENDER_TIMEOUT_MS = 15_000;

interface CaptureRequest {
  onReady: (target: CaptureTarget) => void;
}

/** Saves or shares a PNG. The caller must mount `CaptureView` while `captureRequest` is set. */
export function useCardExport() {
  const { photoLibrary, shareSheet } = useServices();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);

  /** Resolves with the URI of a temporary file. */
  async function captureCard(): Promise<string> {
    try {
      const { viewRef, imageSize } = await pTimeout(
        new Promise<CaptureTarget>((onReady) => setCaptureRequest({ onReady })),
        { milliseconds: RENDER_TIMEOUT_MS },
      );
      return await captureRef(viewRef, {
        ...imageSize,
        sizeUnit: "px",
        format: "png",
        fileName: "dabba-card-",
        // The default method on iOS returns a blank image for a tall view and reports success.
        useRenderInContext: true,
      });
    } finally {
      setCaptureRequest(null);
    }
  }

  const saveCard = useMutation({
    meta: { errorMessage: "Couldn't save the card." },
    async mutationFn() {
      const uri = await captureCard();
      return photoLibrary.saveImage(uri).finally(() => releaseCapture(uri));
    },
    onSuccess(result) {
      if (result === "saved") toast.success("Saved to your photos");
    },
  });

  const shareCard = useMutation({
    meta: { errorMessage: "Couldn't share the card." },
    mutationFn: async () =>
      shareSheet.shareFile({ uri: await captureCard(), mimeType: "image/png" }),
  });

  return { captureRequest, saveCard, shareCard };
}
