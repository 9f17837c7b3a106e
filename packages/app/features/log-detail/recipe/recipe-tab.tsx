import { LineRow } from "@dabba/app/components/line-row";
import { StepSection } from "@dabba/app/components/step-section";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { applyAdjustments } from "@dabba/domain/adjustments/apply-adjustments";
import {
  formatSaltGrams,
  formatScaledIngredientGrams,
  formatScaledSpiceAmount,
} from "@dabba/domain/amounts/format-amount";
import { Card } from "@dabba/ui/elements/card";
import { ScreenBody } from "@dabba/ui/elements/screen";

export function RecipeTab({ log }: { log: LogDetail }) {
  const recipe = applyAdjustments(log.snapshot, log.adjustments);
  return (
    <ScreenBody>
      <Card className="py-1">
        {recipe.spices.map((line, index) => (
          <LineRow key={index} name={line.name} amount={formatScaledSpiceAmount(line)} />
        ))}
        {recipe.ingredients.map((line, index) => (
          <LineRow key={index} name={line.name} amount={formatScaledIngredientGrams(line)} />
        ))}
        <LineRow name="Salt" amount={formatSaltGrams(recipe.saltGrams)} />
      </Card>
      <StepSection steps={recipe.steps} />
    </ScreenBody>
  );
}
