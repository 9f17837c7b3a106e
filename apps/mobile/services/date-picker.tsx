import type { DatePickerProps } from "@dabba/app/services/date-picker";
import { fromCalendarDate, toCalendarDate } from "@dabba/domain/dates/calendar-date";
import { useThemeColors, useThemeScheme } from "@dabba/ui/theme/theme-scope";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { endOfDay } from "date-fns/endOfDay";
import { Platform, View } from "react-native";

export function DatePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  const isDialog = Platform.OS === "android";

  return (
    // The dialog's empty host is taken out of the layout, where it would add a flex gap.
    <View aria-label={accessibilityLabel} style={isDialog && { position: "absolute" }}>
      <DateTimePicker
        mode="date"
        display={isDialog ? "default" : "inline"}
        value={new Date(fromCalendarDate(value))}
        maximumDate={endOfDay(fromCalendarDate(maximumDate))}
        themeVariant={scheme}
        accentColor={colors.primary}
        onValueChange={(_event, date) => {
          onChange(toCalendarDate(date.getTime()));
          if (isDialog) onClose();
        }}
        onDismiss={onClose}
      />
    </View>
  );
}
