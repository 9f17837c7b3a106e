import { FormSheet, type FormSheetOptions } from "@dabba/app/components/form-sheet";
import { FormTextField } from "@dabba/app/components/form-text-field";
import { formatCountOfLimit } from "@dabba/domain/format-count";
import { stepFormSchema, toStepFormValues } from "@dabba/domain/forms/step-form";
import { MAX_STEP_LENGTH, type Step } from "@dabba/domain/model/recipe";
import { countCharacters } from "@dabba/domain/model/text";

const EMPTY_STEP: Step = { text: "", minutes: null };

export function StepSheet({ line, ...options }: FormSheetOptions<Step> & { line?: Step }) {
  return (
    <FormSheet
      {...options}
      schema={stepFormSchema}
      initialValues={toStepFormValues(line ?? EMPTY_STEP)}
      firstFieldName="text"
    >
      {({ control, watch }) => (
        <>
          <FormTextField
            control={control}
            name="text"
            label="What to do"
            placeholder="Fry the onion until deep brown."
            hint={`${formatCountOfLimit(countCharacters(watch("text").trim()), MAX_STEP_LENGTH)} characters`}
            multiline
            autoFocus={!line}
          />
          <FormTextField
            control={control}
            name="minutes"
            label="Minutes"
            placeholder="Optional"
            suffix="min"
            hint="A step with minutes gets a timer while you cook."
            keyboardType="number-pad"
          />
        </>
      )}
    </FormSheet>
  );
}
