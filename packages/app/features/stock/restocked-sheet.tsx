import { useUpdateStockItem } from "@dabba/app/data/stock/queries";
import { useToday } from "@dabba/app/provider/today";
import { fromCalendarDate, toCalendarDate } from "@dabba/domain/dates/calendar-date";
import { formatShortDate } from "@dabba/domain/dates/format-date";
import type { SpiceStock } from "@dabba/domain/model/stock";
import { type MenuItem, MenuSheet } from "@dabba/ui/elements/menu-sheet";
import Calendar from "lucide-react-native/icons/calendar";
import Package from "lucide-react-native/icons/package";
import PackageOpen from "lucide-react-native/icons/package-open";

/** Asks for `openedOn` after `item` returns to stock, because the stored date is the last jar's. */
export function RestockedSheet({ item, onClose }: { item: SpiceStock; onClose: () => void }) {
  const { id, name, openedOn } = item;
  const updateStockItem = useUpdateStockItem();
  const today = useToday();

  const menuItems: MenuItem[] = [
    {
      icon: PackageOpen,
      label: "Opened today",
      onSelect: () => updateStockItem.mutate({ id, openedOn: toCalendarDate(today) }),
    },
    {
      icon: Package,
      label: "Not opened yet",
      onSelect: () => updateStockItem.mutate({ id, openedOn: null }),
    },
  ];
  if (openedOn !== null) {
    menuItems.push({
      icon: Calendar,
      label: `Keep ${formatShortDate(fromCalendarDate(openedOn), today)}`,
      onSelect: onClose,
    });
  }

  return <MenuSheet title={`${name} is back in stock`} items={menuItems} onClose={onClose} />;
}
