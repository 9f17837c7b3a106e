import type { LogPhoto } from "@dabba/app/data/logs/detail-repository";
import { useDeletePhoto } from "@dabba/app/data/photos/queries";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Overlay, OverlayTitle } from "@dabba/ui/elements/overlay";
import { Screen } from "@dabba/ui/elements/screen";
import { Text } from "@dabba/ui/elements/text";
import { StatusBar } from "expo-status-bar";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { PhotoPager } from "./photo-pager";

interface PhotoViewerProps {
  logId: string;
  photos: LogPhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen, on a dark page in both themes. Removing one closes it. */
export function PhotoViewer({ logId, photos, initialIndex, onClose }: PhotoViewerProps) {
  const deletePhoto = useDeletePhoto(logId);
  const [index, setIndex] = useState(initialIndex);
  const [photoToDelete, setPhotoToDelete] = useState<LogPhoto>();

  return (
    <>
      <Overlay scheme="dark" onClose={onClose}>
        <StatusBar style="light" />
        <Screen>
          <View className="flex-row items-center justify-between gap-2 px-4 py-2">
            <IconButton icon={X} label="Close" onPress={onClose} />
            <OverlayTitle>
              <Text role="heading" aria-live="polite" variant="cardTitle" className="shrink">
                {`Photo ${index + 1} of ${photos.length}`}
              </Text>
            </OverlayTitle>
            <IconButton
              icon={Trash}
              label="Remove photo"
              onPress={() => setPhotoToDelete(photos[index])}
            />
          </View>
          <PhotoPager photos={photos} initialIndex={initialIndex} onIndexChange={setIndex} />
        </Screen>
      </Overlay>
      {photoToDelete && (
        <ConfirmDialog
          title="Remove this photo?"
          message="It is deleted from this log. Any copy in your library stays."
          actions={[
            {
              label: "Remove",
              variant: "destructive",
              isLoading: deletePhoto.isPending,
              onPress: () => deletePhoto.mutate(photoToDelete.id, { onSuccess: onClose }),
            },
          ]}
          onCancel={() => setPhotoToDelete(undefined)}
        />
      )}
    </>
  );
}
