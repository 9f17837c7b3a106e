import { PermissionDialog } from "@dabba/app/components/permission-dialog";
import { StoredPhoto } from "@dabba/app/components/stored-photo";
import type { LogPhoto } from "@dabba/app/data/logs/detail-repository";
import { MAX_PHOTO_COUNT } from "@dabba/domain/model/cook-log";
import { Section } from "@dabba/ui/elements/section";
import { memo, type PropsWithChildren, useState } from "react";
import { Pressable, View } from "react-native";
import { AddPhotoTile } from "./add-photo-tile";
import { PhotoViewer } from "./photo-viewer";
import { usePhotoImport } from "./use-photo-import";

interface PhotoSectionProps {
  logId: string;
  photos: LogPhoto[];
}

export const PhotoSection = memo(function PhotoSection({ logId, photos }: PhotoSectionProps) {
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { importPhotos, isImporting, isCameraDenied, clearDenial } = usePhotoImport(
    logId,
    remainingCount,
  );
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <>
      <Section title="Photos" detail={`${photos.length} of ${MAX_PHOTO_COUNT}`}>
        <View className="-m-[5px] flex-row flex-wrap">
          {photos.map(({ id, path }, index) => (
            <GridCell key={id}>
              <Pressable
                role="button"
                aria-label={`View photo ${index + 1}`}
                onPress={() => setViewedIndex(index)}
                className="flex-1 active:opacity-70"
              >
                <StoredPhoto path={path} className="flex-1 rounded-xl" />
              </Pressable>
            </GridCell>
          ))}
          {remainingCount > 0 && (
            <GridCell>
              <AddPhotoTile isLoading={isImporting} onSelectSource={importPhotos} />
            </GridCell>
          )}
        </View>
      </Section>
      {isCameraDenied && (
        <PermissionDialog
          title="Dabba can't use the camera"
          message="Turn on Camera for Dabba in your phone's settings, or choose from your library."
          onClose={clearDenial}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          logId={logId}
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
});

function GridCell({ children }: PropsWithChildren) {
  return <View className="aspect-square w-[33.3%] p-[5px]">{children}</View>;
}
