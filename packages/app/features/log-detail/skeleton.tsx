import { Card } from "@dabba/ui/elements/card";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";

export function LogDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[22px] w-3/4" />
      <SkeletonBlock className="h-11" />
      <SkeletonBlock className="mt-4 h-6 w-1/2" />
      <Card className="gap-6">
        <SkeletonBlock className="h-5" />
        <SkeletonBlock className="h-5 w-2/3" />
      </Card>
      <SkeletonBlock className="mt-4 h-6 w-2/5" />
      <Card className="gap-5">
        <SkeletonBlock className="h-8" />
        <SkeletonBlock className="h-8" />
        <SkeletonBlock className="h-8" />
      </Card>
    </Skeleton>
  );
}
