import { ChangeList } from "@dabba/app/components/change-list";
import { SpiceChart } from "@dabba/app/components/spice-chart";
import { diffRecipes } from "@dabba/domain/diff/diff-recipes";
import type { LogChange } from "@dabba/domain/diff/log-change";
import { Card } from "@dabba/ui/elements/card";
import { Icon } from "@dabba/ui/icons/icon";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { View } from "react-native";
import { FIRST_RECIPE, SECOND_RECIPE } from "./example-recipes";
import { useIllustrationSize } from "./use-illustration-size";

export function CompareIllustration() {
  const { chartSize, rowCount } = useIllustrationSize();
  const changes: LogChange[] = [
    ...diffRecipes(FIRST_RECIPE, SECOND_RECIPE).slice(0, rowCount - 1),
    { kind: "rating", axis: "heat", previous: 3, current: 4 },
    { kind: "rating", axis: "aroma", previous: 3, current: 5 },
  ];
  return (
    <>
      <View className="flex-row items-center justify-evenly">
        <SpiceChart spices={FIRST_RECIPE.spices} size={chartSize * 0.85} />
        <Icon as={ArrowRight} size={24} className="text-primary" />
        <SpiceChart spices={SECOND_RECIPE.spices} size={chartSize} />
      </View>
      <Card className="py-1">
        <ChangeList changes={changes.slice(0, rowCount)} />
      </Card>
    </>
  );
}
