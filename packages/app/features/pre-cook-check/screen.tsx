import { QueryContent } from "@dabba/app/components/query-content";
import { useVersion } from "@dabba/app/data/blends/queries";
import type { BlendVersion } from "@dabba/app/data/blends/version-repository";
import { useStartCook } from "@dabba/app/data/logs/queries";
import { goBack } from "@dabba/app/navigation/go-back";
import { useLimitHandler } from "@dabba/app/navigation/use-limit-handler";
import { formatSaltGrams } from "@dabba/domain/amounts/format-amount";
import { formatCount } from "@dabba/domain/format-count";
import { hasSaltBasis } from "@dabba/domain/scaling/salt";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { Button } from "@dabba/ui/elements/button";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { router, useIsFocused } from "expo-router";
import { LastNoteCard } from "./last-note-card";
import { StockCheck } from "./stock-check";

function describeCook({ number, recipe }: BlendVersion, servings: number): string {
  const scaledRecipe = scaleRecipe(recipe, servings);
  const parts = [`Version ${number}`, formatCount(servings, "serving")];
  if (hasSaltBasis(scaledRecipe)) parts.push(`${formatSaltGrams(scaledRecipe.saltGrams)} salt`);
  return parts.join(" · ");
}

interface PreCookCheckScreenProps {
  versionId: string;
  /** Defaults to the version's base servings. */
  servings?: number;
}

export function PreCookCheckScreen({ versionId, servings }: PreCookCheckScreenProps) {
  const versionQuery = useVersion(versionId);
  const startCook = useStartCook();
  const handleLimit = useLimitHandler();
  const getServings = (version: BlendVersion) => servings ?? version.recipe.baseServings;

  function createLog(version: BlendVersion) {
    startCook.mutate(
      { versionId, servings: getServings(version) },
      {
        onSuccess: (logId) => router.replace(`/logs/${logId}`),
        onError: (error) => handleLimit(error, () => createLog(version)),
      },
    );
  }

  // An open sheet intercepts the back button, which Pro needs while it is above this screen.
  if (!useIsFocused()) return null;
  const version = versionQuery.data;
  return (
    <Sheet
      title="Before you cook"
      subtitle={version ? describeCook(version, getServings(version)) : undefined}
      onClose={goBack}
    >
      <QueryContent query={versionQuery} subject="this blend" skeleton={<PreCookCheckSkeleton />}>
        {(version) => (
          <SheetBody
            footer={
              <>
                <Button label="Cancel" variant="secondary" className="flex-1" onPress={goBack} />
                <Button label="Continue" className="flex-1" onPress={() => createLog(version)} />
              </>
            }
          >
            <LastNoteCard blendId={version.blendId} />
            <StockCheck spices={version.recipe.spices} />
          </SheetBody>
        )}
      </QueryContent>
    </Sheet>
  );
}

function PreCookCheckSkeleton() {
  return (
    <Skeleton className="pb-4">
      <SkeletonBlock className="h-40" />
      <SkeletonBlock className="h-[52px]" />
    </Skeleton>
  );
}
