import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { useSetCookedAt } from "@dabba/app/data/logs/queries";
import { useServices } from "@dabba/app/provider/services";
import { useToday } from "@dabba/app/provider/today";
import {
  fromCalendarDate,
  moveToCalendarDate,
  toCalendarDate,
} from "@dabba/domain/dates/calendar-date";
import { formatFullDate } from "@dabba/domain/dates/format-date";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { ListRow } from "@dabba/ui/elements/list-row";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";

export function CookDateSheet({ log, onClose }: { log: LogDetail; onClose: () => void }) {
  const { DatePicker } = useServices();
  const today = useToday();
  const setCookedAt = useSetCookedAt(log.id);
  const [date, setDate] = useState(() => toCalendarDate(log.cookedAt));
  const [isPickerOpen, setIsPickerOpen] = useState(true);

  function saveDate() {
    setCookedAt.mutate(moveToCalendarDate(log.cookedAt, date, Date.now()), { onSuccess: onClose });
  }

  return (
    <Sheet
      title="Cook date"
      subtitle="A log is compared with the cook before it."
      onClose={onClose}
    >
      <SheetBody
        footer={
          <>
            <Button label="Cancel" variant="secondary" className="grow" onPress={onClose} />
            <Button
              label="Save date"
              className="grow"
              isLoading={setCookedAt.isPending}
              onPress={saveDate}
            />
          </>
        }
      >
        <Card className="py-1">
          <ListRow
            icon={Calendar}
            label="Cooked on"
            value={formatFullDate(fromCalendarDate(date))}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </Card>
        {isPickerOpen && (
          <DatePicker
            accessibilityLabel="Choose the cook date"
            value={date}
            maximumDate={toCalendarDate(today)}
            onChange={setDate}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
