import { formatScaledSpiceAmount } from "@dabba/domain/amounts/format-amount";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { LineRow } from "./line-row";
import { SpiceDot } from "./spice-dot";

export function SpiceRows({ spices }: Pick<ScaledRecipe, "spices">) {
  return (
    <SeparatedRows>
      {spices.map((line, index) => (
        <LineRow
          key={index}
          name={line.name}
          amount={formatScaledSpiceAmount(line)}
          leading={<SpiceDot name={line.name} />}
        />
      ))}
    </SeparatedRows>
  );
}
