import { LineRow } from "@dabba/app/components/line-row";
import { ServingsStepper } from "@dabba/app/components/servings-stepper";
import { SpiceRows } from "@dabba/app/components/spice-rows";
import { formatSaltGrams } from "@dabba/domain/amounts/format-amount";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { Card } from "@dabba/ui/elements/card";
import { Separator } from "@dabba/ui/elements/separator";
import { useState } from "react";
import { View } from "react-native";
import { FIRST_RECIPE } from "./example-recipes";
import { useIllustrationSize } from "./use-illustration-size";

export function CookIllustration() {
  const { rowCount } = useIllustrationSize();
  const [servings, setServings] = useState(4);
  const { spices, saltGrams } = scaleRecipe(FIRST_RECIPE, servings);
  return (
    <>
      <Card className="min-w-[200px] self-center rounded-full p-3">
        <ServingsStepper hasCaption value={servings} onChange={setServings} />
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
