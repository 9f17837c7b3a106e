import { Card } from "@dabba/ui/elements/card";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { View } from "react-native";

export function ShareCardSkeleton() {
  return (
    <Skeleton>
      <Card className="flex-row gap-6">
        <View className="flex-1 gap-4">
          <SkeletonBlock className="h-6" />
          <SkeletonBlock className="h-20 w-20 rounded-full" />
          <SkeletonBlock className="h-40" />
          <SkeletonBlock className="h-32" />
        </View>
        <View className="w-1/3 gap-4">
          <SkeletonBlock className="h-28" />
          <SkeletonBlock className="h-32" />
        </View>
      </Card>
    </Skeleton>
  );
}
