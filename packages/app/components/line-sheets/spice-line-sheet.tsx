import { FormSheet, type FormSheetOptions } from "@dabba/app/components/form-sheet";
import {
  type SpiceLineFormValues,
  spiceLineFormSchema,
  toSpiceLineFormValues,
} from "@dabba/domain/forms/spice-line-form";
import { PHASE_LABELS } from "@dabba/domain/labels";
import { SPICE_PHASES, type SpiceLine, type SpicePhase } from "@dabba/domain/model/recipe";
import { Field } from "@dabba/ui/elements/field";
import { SegmentedControl } from "@dabba/ui/elements/segmented-control";
import { Controller, type UseFormReturn } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { FormTextField } from "../form-text-field";
import { changeAndTouchField } from "./change-and-touch-field";
import { SpiceAmountField } from "./spice-amount-field";
import { SpiceSuggestions } from "./spice-suggestions";

interface SpiceLineSheetProps extends FormSheetOptions<SpiceLine> {
  /** The line to edit. Without it, the sheet creates a line. */
  line?: SpiceLine;
  /** The phase of a new line. Without it, a selected suggestion supplies its usual phase. */
  phase?: SpicePhase;
  /** Unvalidated initial values of a new line. */
  draftValues?: Partial<SpiceLineFormValues>;
}

const EMPTY_VALUES: SpiceLineFormValues = {
  name: "",
  amount: "",
  unit: "tsp",
  phase: "powder",
  stockId: null,
};

export function SpiceLineSheet({ line, phase, draftValues, ...options }: SpiceLineSheetProps) {
  const givenValues = line ? toSpiceLineFormValues(line) : { phase, ...draftValues };
  return (
    <FormSheet
      {...options}
      schema={spiceLineFormSchema}
      initialValues={{
        ...EMPTY_VALUES,
        ...givenValues,
        phase: givenValues.phase ?? EMPTY_VALUES.phase,
      }}
      firstFieldName="name"
    >
      {(form) => <SpiceFields form={form} givenValues={givenValues} />}
    </FormSheet>
  );
}

interface SpiceFieldsProps {
  form: UseFormReturn<SpiceLineFormValues, unknown, SpiceLine>;
  /** The values that the sheet was opened with. */
  givenValues: Partial<SpiceLineFormValues>;
}

function SpiceFields({ form, givenValues }: SpiceFieldsProps) {
  const { control, getFieldState, setValue } = form;

  /** Fills in the usual amount, unit and phase, except those that were given or already chosen. */
  function applySuggestion({ name, stockId, amount, unit, phase }: SpiceLineFormValues) {
    setValue("name", name, { shouldDirty: true, shouldValidate: true });
    setValue("stockId", stockId);
    if (!givenValues.phase && !getFieldState("phase").isTouched) setValue("phase", phase);
    const isMeasureTouched = getFieldState("amount").isTouched || getFieldState("unit").isTouched;
    if (!givenValues.amount && !isMeasureTouched) {
      setValue("unit", unit);
      setValue("amount", amount, { shouldValidate: true });
    }
    Keyboard.dismiss();
  }

  return (
    <>
      <View className="gap-1.5">
        <FormTextField
          control={control}
          name="name"
          label="Spice"
          placeholder="Cumin, haldi, your own mix"
          autoFocus={!givenValues.name}
          autoCorrect={false}
          onChangeText={() => setValue("stockId", null)}
        />
        <SpiceSuggestions
          control={control}
          onSelect={(suggestion) => applySuggestion(toSpiceLineFormValues(suggestion))}
        />
      </View>
      <SpiceAmountField control={control} />
      <Field label="When it goes in">
        <Controller
          control={control}
          name="phase"
          render={({ field }) => (
            <SegmentedControl
              label="When it goes in"
              options={SPICE_PHASES}
              getOptionLabel={(option) => PHASE_LABELS[option]}
              value={field.value}
              onSelect={(option) => changeAndTouchField(field, option)}
            />
          )}
        />
      </Field>
    </>
  );
}
