import { SpiceChart } from "@dabba/app/components/spice-chart";
import { SpiceRows } from "@dabba/app/components/spice-rows";
import { formatCount } from "@dabba/domain/format-count";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";
import { Card } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";
import { View } from "react-native";
import { FIRST_RECIPE } from "./example-recipes";
import { useIllustrationSize } from "./use-illustration-size";

export function CreateIllustration() {
  const { chartSize, rowCount } = useIllustrationSize();
  const { spices } = scaleRecipe(FIRST_RECIPE, FIRST_RECIPE.baseServings);
  return (
    <>
      <View className="flex-row items-center justify-center gap-5">
        <SpiceChart spices={FIRST_RECIPE.spices} size={chartSize} />
        <View className="shrink">
          <Text variant="section">House curry</Text>
          <Text variant="secondary" className="text-secondary-foreground">
            v1 · {formatCount(spices.length, "spice")}
          </Text>
        </View>
      </View>
      <Card className="py-1">
        <SpiceRows spices={spices.slice(0, rowCount)} />
      </Card>
    </>
  );
}
