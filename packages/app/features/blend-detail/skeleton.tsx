import { Card } from "@dabba/ui/elements/card";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { View } from "react-native";

export function BlendDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-9 w-4/5" />
      <SkeletonBlock className="h-9 w-1/2" />
      <Card className="flex-row items-center gap-4">
        <SkeletonBlock className="h-36 w-36 rounded-full" />
        <View className="flex-1 gap-3">
          <SkeletonBlock className="h-4" />
          <SkeletonBlock className="h-4" />
          <SkeletonBlock className="h-4 w-2/3" />
        </View>
      </Card>
      <SkeletonBlock className="mt-3 h-6 w-1/4" />
      <Card className="gap-6">
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBlock key={index} className="h-5" />
        ))}
      </Card>
    </Skeleton>
  );
}
