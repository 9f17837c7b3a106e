import { FormTextField } from "@dabba/app/components/form-text-field";
import { MAX_SERVINGS, MIN_SERVINGS } from "@dabba/domain/model/recipe";
import { Field } from "@dabba/ui/elements/field";
import { Stepper } from "@dabba/ui/elements/stepper";
import { Controller } from "react-hook-form";
import { View } from "react-native";
import type { BlendControl } from "./blend-form";
import { useSaltText } from "./salt-preview";

export function DetailFields({ control }: { control: BlendControl }) {
  const saltText = useSaltText(control);
  return (
    <View className="gap-3">
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Sunday chicken curry"
        returnKeyType="done"
      />
      <View className="flex-row gap-3">
        <Field label="Base servings" className="flex-1">
          <Controller
            control={control}
            name="baseServings"
            render={({ field }) => (
              <Stepper
                variant="field"
                label="base servings"
                value={field.value}
                min={MIN_SERVINGS}
                max={MAX_SERVINGS}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <FormTextField
          control={control}
          name="saltPercent"
          label="Salt"
          suffix="%"
          hint={saltText}
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
    </View>
  );
}
