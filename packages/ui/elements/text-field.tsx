import { Field, type FieldProps } from "./field";
import { Input, type InputProps } from "./input";
import { Text } from "./text";

export type TextFieldProps = FieldProps &
  Omit<InputProps, "isInvalid" | "trailing"> & {
    /** A unit after the text, such as "%". */
    suffix?: string;
  };

export function TextField({ label, hint, error, suffix, className, ...props }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input
        label={label}
        isInvalid={Boolean(error)}
        trailing={suffix ? <Text className="text-muted-foreground">{suffix}</Text> : null}
        {...props}
      />
    </Field>
  );
}
