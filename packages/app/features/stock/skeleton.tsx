import { Card } from "@dabba/ui/elements/card";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { View } from "react-native";

export function StockSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-2 ml-1 h-4 w-24" />
      <Card className="gap-5">
        {[0, 1, 2, 3, 4].map((index) => (
          <View key={index} className="flex-row items-center gap-2.5">
            <SkeletonBlock className="h-3 w-3" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-[18px] w-1/2" />
              <SkeletonBlock className="h-4 w-3/4" />
            </View>
            <SkeletonBlock className="h-[30px] w-[50px]" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
