import type { DatePickerProps } from "@dabba/app/services/date-picker";
import { TextInput } from "react-native";

/** Tests select a date with `fireEvent.changeText`. One after `maximumDate` is not selectable. */
export function FakeDatePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps) {
  function selectDate(date: string) {
    if (date > maximumDate) return;
    onChange(date);
    onClose();
  }

  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={selectDate} />;
}
