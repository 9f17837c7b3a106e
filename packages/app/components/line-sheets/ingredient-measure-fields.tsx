import { formatAmountInput, formatGrams } from "@dabba/domain/amounts/format-amount";
import type { IngredientLine } from "@dabba/domain/model/recipe";
import type { GramConversion } from "@dabba/domain/unit-conversion/convert-to-grams";
import {
  type IngredientFormValues,
  previewGramConversion,
} from "@dabba/domain/unit-conversion/ingredient-form";
import { INGREDIENT_UNITS } from "@dabba/domain/unit-conversion/ingredient-units";
import { Chip, ChipRow } from "@dabba/ui/elements/chip";
import { playSelectionHaptic } from "@dabba/ui/utils/haptics";
import { type UseFormReturn, useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { FormTextField } from "../form-text-field";
import { AMOUNT_KEYBOARD_TYPE } from "./amount-keyboard";
import { changeAndTouchField } from "./change-and-touch-field";

export type IngredientForm = UseFormReturn<IngredientFormValues, unknown, IngredientLine>;

/** The amount in any kitchen unit and, unless that unit is grams, its correctable weight. */
export function IngredientMeasureFields({ form }: { form: IngredientForm }) {
  const { control } = form;
  const { field: unitField } = useController({ control, name: "unit" });

  /** A corrected weight belongs to the measure that it was entered for. */
  function clearWeight() {
    form.setValue("grams", "");
    form.clearErrors("grams");
  }

  return (
    <>
      <View className="gap-1.5">
        <FormTextField
          control={control}
          name="amount"
          label="Amount"
          placeholder="None for a garnish"
          suffix={unitField.value}
          keyboardType={AMOUNT_KEYBOARD_TYPE}
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={clearWeight}
        />
        <ChipRow label="Unit">
          {INGREDIENT_UNITS.map((unit) => (
            <Chip
              key={unit}
              label={unit}
              isSelected={unit === unitField.value}
              className="px-3"
              onPress={() => {
                playSelectionHaptic();
                if (unit !== unitField.value) clearWeight();
                changeAndTouchField(unitField, unit);
              }}
            />
          ))}
        </ChipRow>
      </View>
      {unitField.value !== "g" && <WeightField control={control} />}
    </>
  );
}

function describeConversion({ grams, estimateText }: GramConversion): string {
  if (estimateText === null) return `Saved as ${formatGrams(grams)}.`;
  return `${estimateText}. This is an estimate: type the weight if you know it.`;
}

function WeightField({ control }: Pick<IngredientForm, "control">) {
  const [name, amount, unit] = useWatch({ control, name: ["name", "amount", "unit"] });
  const conversion = previewGramConversion({ name, amount, unit });
  const isConvertible = previewGramConversion({ name, amount: "1", unit }) !== null;
  const fallbackHint = isConvertible
    ? "Filled in from the amount."
    : "There is no typical weight for this, so enter it in grams.";
  return (
    <FormTextField
      control={control}
      name="grams"
      label="Weight"
      suffix="g"
      placeholder={conversion ? formatAmountInput(conversion.grams, "g") : undefined}
      hint={conversion ? describeConversion(conversion) : fallbackHint}
      keyboardType="decimal-pad"
    />
  );
}
