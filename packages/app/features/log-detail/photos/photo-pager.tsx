import { StoredPhoto } from "@dabba/app/components/stored-photo";
import type { LogPhoto } from "@dabba/app/data/logs/detail-repository";
import { useSafeAreaWidth } from "@dabba/ui/utils/use-safe-area-width";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface PhotoPagerProps {
  photos: LogPhoto[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

export function PhotoPager({ photos, initialIndex, onIndexChange }: PhotoPagerProps) {
  const { bottom } = useSafeAreaInsets();
  const pageWidth = useSafeAreaWidth();
  return (
    <FlatList
      horizontal
      pagingEnabled
      role="group"
      aria-label="Photos"
      tabIndex={0}
      data={photos}
      initialScrollIndex={initialIndex}
      // A decoded photo takes up to 16 MB, so only the adjacent pages are mounted.
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_, index) => ({ index, length: pageWidth, offset: pageWidth * index })}
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
        if (photos[index]) onIndexChange(index);
      }}
      renderItem={({ item }) => (
        <View className="h-full" style={{ width: pageWidth, paddingBottom: bottom }}>
          <StoredPhoto path={item.path} contentFit="contain" className="flex-1 bg-transparent" />
        </View>
      )}
    />
  );
}
