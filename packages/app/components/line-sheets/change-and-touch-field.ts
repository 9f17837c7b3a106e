interface ControlledField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

/** Sets a field's value and marks it as touched, which stops a suggestion from overwriting it. */
export function changeAndTouchField<Value>(field: ControlledField<Value>, value: Value): void {
  field.onChange(value);
  field.onBlur();
}
