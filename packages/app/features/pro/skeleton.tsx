import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";

export function ProSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[122px] w-[122px] self-center rounded-full" />
      <SkeletonBlock className="mt-2 h-9 w-48 self-center" />
      <SkeletonBlock className="mx-6 h-11" />
      <SkeletonBlock className="mt-3 h-48" />
    </Skeleton>
  );
}
