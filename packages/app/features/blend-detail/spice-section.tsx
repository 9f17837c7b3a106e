import { PhaseHeading } from "@dabba/app/components/phase-heading";
import { SpiceRows } from "@dabba/app/components/spice-rows";
import { formatCount } from "@dabba/domain/format-count";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { groupSpicesByPhase } from "@dabba/domain/recipe/group-spices-by-phase";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { View } from "react-native";

export function SpiceSection({ spices, servings }: Pick<ScaledRecipe, "spices" | "servings">) {
  return (
    <Section title="Spices" detail={`for ${formatCount(servings, "serving")}`}>
      <Card className="py-1">
        {groupSpicesByPhase(spices).map(({ phase, lines }) => (
          <View key={phase}>
            <PhaseHeading phase={phase} />
            <SpiceRows spices={lines} />
          </View>
        ))}
      </Card>
    </Section>
  );
}
