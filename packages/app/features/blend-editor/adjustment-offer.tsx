import { ChangeList } from "@dabba/app/components/change-list";
import type { CookLog } from "@dabba/app/data/logs/detail-repository";
import { applyAdjustmentsToRecipe } from "@dabba/domain/adjustments/apply-adjustments-to-recipe";
import { diffRecipes } from "@dabba/domain/diff/diff-recipes";
import { formatCount } from "@dabba/domain/format-count";
import { hasRecipeChanges, toBlendFormValues } from "@dabba/domain/forms/blend-form";
import type { Recipe } from "@dabba/domain/model/recipe";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { Notice } from "@dabba/ui/elements/notice";
import { Text } from "@dabba/ui/elements/text";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { View } from "react-native";
import type { BlendForm } from "./blend-form";

interface AdjustmentOfferProps {
  form: BlendForm;
  /** The recipe of the version that `log` used. */
  recipe: Recipe;
  log: CookLog;
}

/** Offers to apply the adjustments of `log`, converted to the base servings, to the form. */
export function AdjustmentOffer({ form, recipe, log }: AdjustmentOfferProps) {
  const [status, setStatus] = useState<"open" | "confirming" | "applied" | "declined">("open");
  if (log.adjustments.length === 0 || status === "declined") return null;

  const result = applyAdjustmentsToRecipe(recipe, log.snapshot.servings, log.adjustments);
  const warningNotices = result.warnings.map((warning, index) => (
    <Notice key={index} icon={TriangleAlert} tone="warning" message={warning} />
  ));

  function applyAdjustments() {
    const values = toBlendFormValues({ ...result.recipe, name: form.getValues("name") });
    form.reset(values);
    setStatus("applied");
  }

  function requestApply() {
    const baseValues = toBlendFormValues({ ...recipe, name: log.blendName });
    if (hasRecipeChanges(form.getValues(), baseValues)) setStatus("confirming");
    else applyAdjustments();
  }

  if (status === "applied") {
    return (
      <>
        <Notice icon={Check} message="The blend now has what really went in." />
        {warningNotices}
      </>
    );
  }
  return (
    <Card className="gap-2">
      <View>
        <Text role="heading" variant="cardTitle">
          Use what really went in?
        </Text>
        <Text variant="secondary">
          Your changes at the stove, for {formatCount(recipe.baseServings, "serving")}.
        </Text>
      </View>
      <View>
        <ChangeList
          changes={diffRecipes(recipe, result.recipe)}
          unchangedText="Too small to change the blend"
        />
      </View>
      {warningNotices}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setStatus("declined")}
        />
        <Button label="Apply changes" size="small" className="grow" onPress={requestApply} />
      </View>
      {status === "confirming" && (
        <ConfirmDialog
          title="Replace your edits?"
          message="This starts again from what went into that cook, so the edits you made here are lost."
          actions={[{ label: "Replace", variant: "destructive", onPress: applyAdjustments }]}
          onCancel={() => setStatus("open")}
        />
      )}
    </Card>
  );
}
