import type { DatePickerProps } from "@dabba/app/services/date-picker";
import { toCalendarDate } from "@dabba/domain/dates/calendar-date";
import { useThemeColors, useThemeScheme } from "@dabba/ui/theme/theme-scope";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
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
        // `parseISO` reads a date as local midnight, whereas `new Date` reads it as UTC.
        value={parseISO(value)}
        maximumDate={endOfDay(parseISO(maximumDate))}
        themeVariant={scheme}
        accentColor={colors.primary}
        onValueChange={(_event, date) => {
          onChange(toCalendarDate(date));
          if (isDialog) onClose();
        }}
        onDismiss={onClose}
      />
    </View>
  );
}
