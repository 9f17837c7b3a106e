import { FormTextField } from "@dabba/app/components/form-text-field";
import { SuggestionRow } from "@dabba/app/components/line-sheets/suggestion-row";
import { SpiceDot } from "@dabba/app/components/spice-dot";
import { suggestStockNames } from "@dabba/domain/catalog/suggest-spices";
import type { StockFormValues } from "@dabba/domain/forms/stock-form";
import type { SpiceStock } from "@dabba/domain/model/stock";
import { Chip } from "@dabba/ui/elements/chip";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";

interface StockNameFieldProps {
  form: UseFormReturn<StockFormValues, unknown, Omit<SpiceStock, "id">>;
  stock: SpiceStock[];
  isNewItem: boolean;
}

export function StockNameField({ form, stock, isNewItem }: StockNameFieldProps) {
  const query = useWatch({ control: form.control, name: "name" });

  function selectName(name: string) {
    form.setValue("name", name, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  }

  return (
    <View className="gap-1.5">
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Type or pick a spice"
        autoFocus={isNewItem}
        autoCorrect={false}
        returnKeyType="done"
      />
      {isNewItem && (
        <SuggestionRow>
          {suggestStockNames(query, stock).map((name) => (
            <Chip
              key={name}
              label={name}
              leading={<SpiceDot name={name} />}
              onPress={() => selectName(name)}
            />
          ))}
        </SuggestionRow>
      )}
    </View>
  );
}
