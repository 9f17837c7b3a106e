import { ChangeList } from "@dabba/app/components/change-list";
import { SpiceChart } from "@dabba/app/components/spice-chart";
import { diffRecipes } from "@dabba/domain/diff/diff-recipes";
import { Badge } from "@dabba/ui/elements/badge";
import { Card } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";
import { View } from "react-native";
import { FIRST_RECIPE, SECOND_RECIPE, THIRD_RECIPE } from "./example-recipes";
import { useIllustrationSize } from "./use-illustration-size";

const VERSIONS = [
  { label: "v1", recipe: FIRST_RECIPE, chartSize: 56 },
  { label: "v2", recipe: SECOND_RECIPE, chartSize: 72 },
  { label: "v3", recipe: THIRD_RECIPE, chartSize: 88 },
];

/** The note and the badges are as high as this many rows. */
const NOTE_ROW_COUNT = 3;

export function ImproveIllustration() {
  const changeCount = useIllustrationSize().rowCount - NOTE_ROW_COUNT;
  return (
    <>
      <View className="flex-row items-end justify-evenly">
        {VERSIONS.map(({ label, recipe, chartSize }) => (
          <View key={label} className="items-center gap-1.5">
            <SpiceChart spices={recipe.spices} size={chartSize} />
            <Badge label={label} className="bg-card" />
          </View>
        ))}
      </View>
      <View className="gap-3">
        <Card className="gap-1 py-3">
          <Text variant="overline">Your note on v2</Text>
          <Text>Too hot. More aroma.</Text>
        </Card>
        {changeCount > 0 && (
          <Card className="py-1">
            <ChangeList changes={diffRecipes(SECOND_RECIPE, THIRD_RECIPE).slice(0, changeCount)} />
          </Card>
        )}
      </View>
    </>
  );
}
