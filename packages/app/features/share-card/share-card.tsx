import { useServices } from "@dabba/app/provider/services";
import { ThemeScope } from "@dabba/ui/theme/theme-scope";
import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { CardContent } from "./card-content";
import { RecipeColumn } from "./recipe-column";
import { SummaryColumn } from "./summary-column";

interface ShareCardProps {
  content: CardContent;
  onPhotoDisplay?: () => void;
  onPhotoError: () => void;
}

/** The two-column card, always in the light theme. It is as high as its longer column. */
export const ShareCard = memo(function ShareCard({
  content,
  onPhotoDisplay,
  onPhotoError,
}: ShareCardProps) {
  const { photoStorage } = useServices();
  const photo = content.photoPath !== null && (
    <View className="h-[180px] overflow-hidden rounded-lg bg-muted">
      <Image
        source={{ uri: photoStorage.getUri(content.photoPath) }}
        accessibilityLabel="Photo of the dish"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onDisplay={onPhotoDisplay}
        onError={onPhotoError}
      />
    </View>
  );
  return (
    <ThemeScope scheme="light" className="flex-row">
      <RecipeColumn content={content} />
      <SummaryColumn content={content} photo={photo} />
    </ThemeScope>
  );
});
