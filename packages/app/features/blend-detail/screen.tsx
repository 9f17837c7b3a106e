import { GuideHint } from "@dabba/app/components/guide-hint";
import { QueryContent } from "@dabba/app/components/query-content";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import { ServingsStepper } from "@dabba/app/components/servings-stepper";
import { StepSection } from "@dabba/app/components/step-section";
import { useBlend } from "@dabba/app/data/blends/queries";
import type { BlendDetail } from "@dabba/app/data/blends/repository";
import { CookButton } from "@dabba/app/navigation/cook-button";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { Deferred } from "@dabba/ui/elements/deferred";
import { Screen, ScreenBody, ScreenFooter } from "@dabba/ui/elements/screen";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import { memo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { BlendHeader } from "./blend-header";
import { BlendSummary } from "./blend-summary";
import { HistoryLink } from "./history-link";
import { IngredientSection } from "./ingredient-section";
import { ProportionsCard } from "./proportions-card";
import { SaltCard } from "./salt-card";
import { BlendDetailSkeleton } from "./skeleton";
import { SpiceSection } from "./spice-section";

/** At the default text size. Below it, the icon would wrap the label of the cook button. */
const MIN_WIDTH_FOR_BUTTON_ICON = 360;

export function BlendDetailScreen({ blendId, versionId }: { blendId: string; versionId?: string }) {
  return (
    <Screen>
      <QueryContent
        query={useBlend(blendId, versionId)}
        subject="this blend"
        skeleton={<BlendDetailSkeleton />}
        fallbackHeader={<ScreenHeader />}
      >
        {(blend) => <BlendContent key={blend.id} blend={blend} />}
      </QueryContent>
    </Screen>
  );
}

const BlendContent = memo(function BlendContent({ blend }: { blend: BlendDetail }) {
  const { recipe } = blend.version;
  const [selectedServings, setSelectedServings] = useState<number | null>(null);
  const servings = selectedServings ?? recipe.baseServings;
  const scaledRecipe = scaleRecipe(recipe, servings);
  const { width, fontScale } = useWindowDimensions();

  return (
    <>
      <BlendHeader blend={blend} servings={servings} />
      <ScreenBody>
        <BlendSummary blend={blend} />
        <GuideHint step="cook" />
        <ProportionsCard spices={recipe.spices} scaledSpices={scaledRecipe.spices} />
        <SpiceSection spices={scaledRecipe.spices} servings={servings} />
        <Deferred>
          <IngredientSection ingredients={scaledRecipe.ingredients} />
          <SaltCard recipe={scaledRecipe} />
          <StepSection steps={recipe.steps} />
          <HistoryLink blend={blend} />
        </Deferred>
      </ScreenBody>
      <ScreenFooter className="flex-row items-center">
        <ServingsStepper hasCaption value={servings} onChange={setSelectedServings} />
        <CookButton
          label="Cook with this"
          icon={width >= MIN_WIDTH_FOR_BUTTON_ICON * fontScale ? CookingPot : undefined}
          blendId={blend.id}
          versionId={blend.version.id}
          servings={servings}
          className="flex-1 px-1"
        />
      </ScreenFooter>
    </>
  );
});
