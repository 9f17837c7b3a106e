import { Card } from "@dabba/ui/elements/card";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { memo } from "react";
import { View } from "react-native";

export const LogListSkeleton = memo(function LogListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-2 h-4 w-1/3" />
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <SkeletonBlock className="h-[76px] w-[76px] rounded-lg" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3.5 w-1/3" />
            <SkeletonBlock className="h-3.5 w-2/3" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
});
