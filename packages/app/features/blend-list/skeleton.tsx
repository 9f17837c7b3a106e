import { Card } from "@dabba/ui/elements/card";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { memo } from "react";
import { View } from "react-native";

export const BlendListSkeleton = memo(function BlendListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-6">
          <View className="flex-row items-center gap-3.5">
            <SkeletonBlock className="h-16 w-16 rounded-full" />
            <View className="flex-1 gap-2.5">
              <SkeletonBlock className="h-5 w-3/4" />
              <SkeletonBlock className="h-4 w-1/3" />
            </View>
          </View>
          <SkeletonBlock className="h-5" />
        </Card>
      ))}
    </Skeleton>
  );
});
