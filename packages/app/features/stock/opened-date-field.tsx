import { useServices } from "@dabba/app/provider/services";
import { useToday } from "@dabba/app/provider/today";
import {
  type CalendarDate,
  fromCalendarDate,
  toCalendarDate,
} from "@dabba/domain/dates/calendar-date";
import { formatFullDate } from "@dabba/domain/dates/format-date";
import { Button } from "@dabba/ui/elements/button";
import { Field } from "@dabba/ui/elements/field";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Keyboard, Pressable, View } from "react-native";

interface OpenedDateFieldProps {
  value: CalendarDate | null;
  error?: string;
  onChange: (value: CalendarDate | null) => void;
}

export function OpenedDateField({ value, error, onChange }: OpenedDateFieldProps) {
  const { DatePicker } = useServices();
  const today = toCalendarDate(useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value === null ? "Choose a date" : formatFullDate(fromCalendarDate(value));

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function replaceDate(date: CalendarDate | null) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field label="Opened on" error={error}>
      <View className="flex-row gap-2">
        <View className="flex-1 flex-row items-center rounded-lg border border-input bg-card">
          <Pressable
            role="button"
            aria-label={`Opened on, ${valueText}`}
            aria-expanded={isPickerOpen}
            onPress={togglePicker}
            className="min-h-[46px] flex-1 flex-row items-center gap-2 pl-3.5 active:opacity-60"
          >
            <Icon as={Calendar} size={18} className="text-muted-foreground" />
            <Text className={mergeClasses("flex-1", value === null && "text-muted-foreground")}>
              {valueText}
            </Text>
          </Pressable>
          {value !== null && (
            <IconButton
              icon={X}
              label="Clear the date"
              variant="ghost"
              iconClassName="text-muted-foreground"
              onPress={() => replaceDate(null)}
            />
          )}
        </View>
        <Button
          label="Today"
          aria-label="Opened today"
          variant="secondary"
          size="small"
          onPress={() => replaceDate(today)}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          accessibilityLabel="Opened date"
          value={value ?? today}
          maximumDate={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
