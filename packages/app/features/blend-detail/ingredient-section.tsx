import { LineRow } from "@dabba/app/components/line-row";
import { formatScaledIngredientGrams } from "@dabba/domain/amounts/format-amount";
import type { ScaledIngredientLine } from "@dabba/domain/model/recipe";
import { Badge } from "@dabba/ui/elements/badge";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";

export function IngredientSection({ ingredients }: { ingredients: ScaledIngredientLine[] }) {
  if (ingredients.length === 0) return null;
  return (
    <Section title="Ingredients">
      <Card className="py-1">
        <SeparatedRows>
          {ingredients.map((line, index) => (
            <LineRow
              key={index}
              name={line.name}
              amount={formatScaledIngredientGrams(line)}
              badge={!line.countsForSalt && <Badge label="Not counted for salt" tone="muted" />}
            />
          ))}
        </SeparatedRows>
      </Card>
    </Section>
  );
}
