import { PhaseHeading } from "@dabba/app/components/phase-heading";
import { SpiceRows } from "@dabba/app/components/spice-rows";
import { useDeferredSpiceGroups } from "@dabba/app/components/use-deferred-spice-groups";
import { formatCount } from "@dabba/domain/format-count";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { View } from "react-native";

/** The rows that usually fit on the screen below the chart. */
const INITIAL_ROW_COUNT = 5;

export function SpiceSection({ spices, servings }: Pick<ScaledRecipe, "spices" | "servings">) {
  const spiceGroups = useDeferredSpiceGroups(spices, INITIAL_ROW_COUNT);
  return (
    <Section title="Spices" detail={`for ${formatCount(servings, "serving")}`}>
      <Card className="py-1">
        {spiceGroups.map(({ phase, lines }) => (
          <View key={phase}>
            <PhaseHeading phase={phase} />
            <SpiceRows spices={lines} />
          </View>
        ))}
      </Card>
    </Section>
  );
}
