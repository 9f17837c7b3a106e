import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { View } from "react-native";

export function BlendEditorSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-4 w-1/5" />
      <SkeletonBlock className="h-12 rounded-lg" />
      <SkeletonBlock className="h-4 w-1/3" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-12 flex-1 rounded-lg" />
        <SkeletonBlock className="h-12 flex-1 rounded-lg" />
      </View>
      <SkeletonBlock className="mt-3 h-6 w-1/4" />
      <SkeletonBlock className="h-72" />
    </Skeleton>
  );
}
