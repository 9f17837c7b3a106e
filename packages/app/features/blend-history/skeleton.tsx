import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";

export function BlendHistorySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-9 w-4/5" />
      <SkeletonBlock className="h-4 w-1/2" />
      <SkeletonBlock className="h-36" />
      <SkeletonBlock className="mt-3 h-6 w-2/5" />
      <SkeletonBlock className="h-9" />
      <SkeletonBlock className="h-48" />
    </Skeleton>
  );
}

export function SectionSkeleton() {
  return (
    <Skeleton className="px-0 pt-0">
      <SkeletonBlock className="h-36" />
    </Skeleton>
  );
}
