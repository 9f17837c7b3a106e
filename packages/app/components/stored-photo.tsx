import { useServices } from "@dabba/app/provider/services";
import { Icon } from "@dabba/ui/icons/icon";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import { Image, type ImageContentFit } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

interface StoredPhotoProps {
  /** Relative to the document directory. */
  path: string;
  /** Sets the size and corners. */
  className: string;
  contentFit?: ImageContentFit;
}

/** A log's photo, or a placeholder if its file is missing. */
export function StoredPhoto({ path, className, contentFit = "cover" }: StoredPhotoProps) {
  const { photoStorage } = useServices();
  // `path` can change while this stays mounted, so the failure is tied to it.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <View className={mergeClasses("overflow-hidden bg-muted", className)}>
      {failedPath === path ? (
        <View
          accessible
          role="img"
          aria-label="Photo missing"
          className="flex-1 items-center justify-center"
        >
          <Icon as={ImageOff} size={24} className="text-muted-foreground" />
        </View>
      ) : (
        <Image
          source={{ uri: photoStorage.getUri(path) }}
          accessibilityLabel="Photo of the dish"
          recyclingKey={path}
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedPath(path)}
        />
      )}
    </View>
  );
}
