import type { DatePickerProps } from "@dabba/app/services/date-picker";
import { FONT_FAMILIES } from "@dabba/ui/theme/font-families";
import { useThemeColors, useThemeScheme } from "@dabba/ui/theme/theme-scope";

/** Typing a year passes through 0002, 0020 and 0202, which this makes invalid. */
const MINIMUM_DATE = "1900-01-01";

/** Stays open after a selection, as the iOS calendar does. */
export function BrowserDatePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const colorScheme = useThemeScheme();
  const colors = useThemeColors();

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={MINIMUM_DATE}
      max={maximumDate}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{
        colorScheme,
        height: 48,
        paddingInline: 12,
        border: `1px solid ${colors.input}`,
        borderRadius: 12,
        background: "transparent",
        color: colors.foreground,
        font: `16px ${FONT_FAMILIES.normal}`,
      }}
    />
  );
}
