import { LineRow } from "@dabba/app/components/line-row";
import { PhaseHeading } from "@dabba/app/components/phase-heading";
import { SpiceDot } from "@dabba/app/components/spice-dot";
import { formatScaledSpiceAmount } from "@dabba/domain/amounts/format-amount";
import { formatCount } from "@dabba/domain/format-count";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { groupSpicesByPhase } from "@dabba/domain/recipe/group-spices-by-phase";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { View } from "react-native";

export function SpiceSection({ spices, servings }: Pick<ScaledRecipe, "spices" | "servings">) {
  return (
    <Section title="Spices" detail={`for ${formatCount(servings, "serving")}`}>
      <Card className="py-1">
        {groupSpicesByPhase(spices).map(({ phase, lines }) => (
          <View key={phase}>
            <PhaseHeading phase={phase} />
            <SeparatedRows>
              {lines.map((line, index) => (
                <LineRow
                  key={index}
                  name={line.name}
                  amount={formatScaledSpiceAmount(line)}
                  leading={<SpiceDot name={line.name} />}
                />
              ))}
            </SeparatedRows>
          </View>
        ))}
      </Card>
    </Section>
  );
}
