import { TextField, type TextFieldProps } from "@dabba/ui/elements/text-field";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "error" | "onBlur" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A text field bound to a react-hook-form field, with that field's error under it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}
