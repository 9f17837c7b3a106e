import { FormSheet, type FormSheetOptions } from "@dabba/app/components/form-sheet";
import type { IngredientLine } from "@dabba/domain/model/recipe";
import {
  type IngredientFormValues,
  ingredientFormSchema,
  toIngredientFormValues,
} from "@dabba/domain/unit-conversion/ingredient-form";
import {
  getDefaultCountsForSalt,
  type IngredientSuggestion,
  suggestIngredients,
} from "@dabba/domain/unit-conversion/ingredient-table";
import { Chip } from "@dabba/ui/elements/chip";
import { SwitchRow } from "@dabba/ui/elements/switch-row";
import { Controller, useWatch } from "react-hook-form";
import { View } from "react-native";
import { FormTextField } from "../form-text-field";
import { changeAndTouchField } from "./change-and-touch-field";
import { type IngredientForm, IngredientMeasureFields } from "./ingredient-measure-fields";
import { SuggestionRow } from "./suggestion-row";

interface IngredientLineSheetProps extends FormSheetOptions<IngredientLine> {
  /** The line to edit. Without it, the sheet creates a line. */
  line?: IngredientLine;
  /** Unvalidated initial values of a new line. */
  draftValues?: Partial<IngredientFormValues>;
}

export function IngredientLineSheet({ line, draftValues, ...options }: IngredientLineSheetProps) {
  return (
    <FormSheet
      {...options}
      schema={ingredientFormSchema}
      initialValues={{ ...toIngredientFormValues(line), ...draftValues }}
      firstFieldName="name"
    >
      {(form) => (
        <>
          <IngredientNameField form={form} isNewLine={!line} />
          <IngredientMeasureFields form={form} />
          <Controller
            control={form.control}
            name="countsForSalt"
            render={({ field }) => (
              <SwitchRow
                label="Counts toward salt"
                description="Water and stock count too."
                value={field.value}
                onChange={(value) => changeAndTouchField(field, value)}
              />
            )}
          />
        </>
      )}
    </FormSheet>
  );
}

function IngredientNameField({ form, isNewLine }: { form: IngredientForm; isNewLine: boolean }) {
  const { control, getFieldState, setValue } = form;
  const name = useWatch({ control, name: "name" });

  function applySaltDefault(nextName: string) {
    if (isNewLine && !getFieldState("countsForSalt").isTouched) {
      setValue("countsForSalt", getDefaultCountsForSalt(nextName));
    }
  }

  function applySuggestion(suggestion: IngredientSuggestion) {
    setValue("name", suggestion.name, { shouldDirty: true, shouldValidate: true });
    applySaltDefault(suggestion.name);
    if (form.getValues("amount") !== "") return;
    if (!getFieldState("unit").isTouched) setValue("unit", suggestion.unit);
    form.setFocus("amount");
  }

  return (
    <View className="gap-1.5">
      <FormTextField
        control={control}
        name="name"
        label="Ingredient"
        placeholder="Onion, chicken, water"
        autoFocus={name === ""}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("amount")}
        onChangeText={applySaltDefault}
      />
      <SuggestionRow>
        {suggestIngredients(name).map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={suggestion.name}
            onPress={() => applySuggestion(suggestion)}
          />
        ))}
      </SuggestionRow>
    </View>
  );
}
