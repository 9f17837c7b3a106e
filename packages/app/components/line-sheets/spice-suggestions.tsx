import { useStock } from "@dabba/app/data/stock/queries";
import { type SpiceSuggestion, suggestSpices } from "@dabba/domain/catalog/suggest-spices";
import type { SpiceLineFormValues } from "@dabba/domain/forms/spice-line-form";
import type { SpiceLine } from "@dabba/domain/model/recipe";
import { Chip } from "@dabba/ui/elements/chip";
import { Text } from "@dabba/ui/elements/text";
import { type Control, useWatch } from "react-hook-form";
import { SpiceDot } from "../spice-dot";
import { SuggestionRow } from "./suggestion-row";

interface SpiceSuggestionsProps {
  control: Control<SpiceLineFormValues, unknown, SpiceLine>;
  onSelect: (suggestion: SpiceSuggestion) => void;
}

function describeStock(inStock: boolean | null): string | null {
  if (inStock === null) return null;
  return inStock ? "in stock" : "out of stock";
}

export function SpiceSuggestions({ control, onSelect }: SpiceSuggestionsProps) {
  const [name, phase] = useWatch({ control, name: ["name", "phase"] });
  const stock = useStock().data ?? [];
  return (
    <SuggestionRow>
      {suggestSpices(name, stock, phase).map((suggestion) => {
        const stockText = describeStock(suggestion.inStock);
        return (
          <Chip
            key={suggestion.name}
            label={suggestion.name}
            aria-label={stockText ? `${suggestion.name}, ${stockText}` : suggestion.name}
            leading={<SpiceDot name={suggestion.name} />}
            trailing={stockText ? <Text variant="label">{stockText}</Text> : null}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </SuggestionRow>
  );
}
