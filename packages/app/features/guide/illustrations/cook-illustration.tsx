import { LineRow } from "@dabba/app/components/line-row";
import { formatSaltGrams } from "@dabba/domain/amounts/format-amount";
import { MAX_SERVINGS, MIN_SERVINGS } from "@dabba/domain/model/recipe";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { Card } from "@dabba/ui/elements/card";
import { Separator } from "@dabba/ui/elements/separator";
import { Stepper } from "@dabba/ui/elements/stepper";
import { useState } from "react";
import { View } from "react-native";
import { FIRST_RECIPE } from "./example-recipes";
import { SpiceRows } from "./spice-rows";
import { useIllustrationSize } from "./use-illustration-size";

export function CookIllustration() {
  const { rowCount } = useIllustrationSize();
  const [servings, setServings] = useState(4);
  const { spices, saltGrams } = scaleRecipe(FIRST_RECIPE, servings);
  return (
    <>
      <Card className="min-w-[200px] self-center rounded-full p-3">
        <Stepper
          label="servings"
          value={servings}
          onChange={setServings}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          caption={servings === 1 ? "serving" : "servings"}
        />
      </Card>
      <Card className="py-1">
        <SpiceRows spices={spices.slice(0, rowCount - 1)} />
        <Separator />
        <LineRow
          name="Salt"
          amount={formatSaltGrams(saltGrams)}
          leading={<View className="h-3 w-3 rounded-full border border-input" />}
        />
      </Card>
    </>
  );
}
