import { PermissionDialog } from "@dabba/app/components/permission-dialog";
import { Button } from "@dabba/ui/elements/button";
import { ScreenBody, ScreenFooter } from "@dabba/ui/elements/screen";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { useCallback, useMemo, useState } from "react";
import { CaptureView } from "./capture-view";
import type { CardContent } from "./card-content";
import { CardPreview } from "./card-preview";
import { ShareCard } from "./share-card";
import { useCardExport } from "./use-card-export";

/** The preview of a card with its Save and Share actions. A photo that fails to load is omitted. */
export function CardExporter({ content }: { content: CardContent }) {
  const { captureRequest, saveCard, shareCard } = useCardExport();
  const [isPhotoMissing, setIsPhotoMissing] = useState(false);
  const omitPhoto = useCallback(() => setIsPhotoMissing(true), []);
  const visibleContent = useMemo(
    () => (isPhotoMissing ? { ...content, photoPath: null } : content),
    [content, isPhotoMissing],
  );

  return (
    <>
      {captureRequest && (
        <CaptureView
          // Omitting the photo changes the height, so the view remounts and is measured again.
          key={visibleContent.photoPath}
          content={visibleContent}
          onReady={captureRequest.onReady}
          onPhotoError={omitPhoto}
        />
      )}
      <ScreenBody tabIndex={0}>
        <CardPreview>
          <ShareCard content={visibleContent} onPhotoError={omitPhoto} />
        </CardPreview>
      </ScreenBody>
      <ScreenFooter className="flex-row flex-wrap">
        <Button
          label="Save to photos"
          icon={Download}
          variant="secondary"
          className="grow px-3"
          isLoading={saveCard.isPending}
          disabled={shareCard.isPending}
          onPress={() => saveCard.mutate()}
        />
        <Button
          label="Share"
          icon={Share}
          className="grow px-3"
          isLoading={shareCard.isPending}
          disabled={saveCard.isPending}
          onPress={() => shareCard.mutate()}
        />
      </ScreenFooter>
      {saveCard.data === "denied" && (
        <PermissionDialog
          title="Dabba can't add to your photos"
          message="To save the card, open your phone's settings and allow Dabba to add photos. You can still send it with Share."
          onClose={saveCard.reset}
        />
      )}
    </>
  );
}
