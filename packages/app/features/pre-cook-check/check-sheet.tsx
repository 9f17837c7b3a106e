import { QueryContent } from "@dabba/app/components/query-content";
import type { CookRequest } from "@dabba/app/data/logs/cook-plan";
import { useCookPlan } from "@dabba/app/data/logs/queries";
import { useStock } from "@dabba/app/data/stock/queries";
import { goBack } from "@dabba/app/navigation/go-back";
import { formatSaltGrams } from "@dabba/domain/amounts/format-amount";
import { formatCount } from "@dabba/domain/format-count";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { hasSaltBasis } from "@dabba/domain/scaling/salt";
import { Button } from "@dabba/ui/elements/button";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { memo } from "react";
import { LastNoteCard } from "./last-note-card";
import { StockCheck } from "./stock-check";

function describeCook({
  versionNumber,
  recipe,
}: {
  versionNumber: number;
  recipe: ScaledRecipe;
}): string {
  const parts = [`Version ${versionNumber}`, formatCount(recipe.servings, "serving")];
  if (hasSaltBasis(recipe)) parts.push(`${formatSaltGrams(recipe.saltGrams)} salt`);
  return parts.join(" · ");
}

interface CheckSheetProps extends CookRequest {
  onContinue: () => void;
}

export const CheckSheet = memo(function CheckSheet({ onContinue, ...request }: CheckSheetProps) {
  const planQuery = useCookPlan(request);
  const stockQuery = useStock();
  return (
    <Sheet
      title="Before you cook"
      subtitle={planQuery.data ? describeCook(planQuery.data) : undefined}
      onClose={goBack}
    >
      <QueryContent query={planQuery} subject="this blend" skeleton={<PreCookCheckSkeleton />}>
        {({ lastNote, recipe }) => (
          <SheetBody
            footer={
              <>
                <Button label="Cancel" variant="secondary" className="flex-1" onPress={goBack} />
                <Button label="Continue" className="flex-1" onPress={onContinue} />
              </>
            }
          >
            {lastNote && <LastNoteCard {...lastNote} />}
            <StockCheck stockQuery={stockQuery} spices={recipe.spices} />
          </SheetBody>
        )}
      </QueryContent>
    </Sheet>
  );
});

function PreCookCheckSkeleton() {
  return (
    <Skeleton className="pb-4">
      <SkeletonBlock className="h-40" />
      <SkeletonBlock className="h-[52px]" />
    </Skeleton>
  );
}
