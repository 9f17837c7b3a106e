import type { CalendarDate } from "@dabba/domain/dates/calendar-date";

/**
 * Mount the picker below its field to open it, and unmount it on `onClose` or when the field is
 * tapped again. iOS draws a calendar in place, which stays open; Android opens a dialog and takes
 * no space.
 */
export interface DatePickerProps {
  accessibilityLabel: string;
  /**
   * The highlighted date. iOS reports no tap on it, so a field that can be empty needs its own
   * action for choosing today.
   */
  value: CalendarDate;
  maximumDate: CalendarDate;
  /** Called for each selection on iOS, including a change of month or year: do not unmount here. */
  onChange(date: CalendarDate): void;
  /** Called when the Android dialog closes, after `onChange` if a date was confirmed. */
  onClose(): void;
}
