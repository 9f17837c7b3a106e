import { LineRow } from "@dabba/app/components/line-row";
import { SpiceDot } from "@dabba/app/components/spice-dot";
import { formatScaledSpiceAmount } from "@dabba/domain/amounts/format-amount";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { SeparatedRows } from "@dabba/ui/elements/separator";

export function SpiceRows({ spices }: Pick<ScaledRecipe, "spices">) {
  return (
    <SeparatedRows>
      {spices.map(({ name, ...quantity }) => (
        <LineRow
          key={name}
          name={name}
          amount={formatScaledSpiceAmount(quantity)}
          leading={<SpiceDot name={name} />}
        />
      ))}
    </SeparatedRows>
  );
}
