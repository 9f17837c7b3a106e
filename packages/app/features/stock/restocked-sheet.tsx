import { useUpdateStockItem } from "@dabba/app/data/stock/queries";
import { useToday } from "@dabba/app/provider/today";
import { toCalendarDate } from "@dabba/domain/dates/calendar-date";
import type { SpiceStock } from "@dabba/domain/model/stock";
import { formatOpenedDate } from "@dabba/domain/stock/format-opened-date";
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
      description: "Its age counts from today",
      onSelect: () => updateStockItem.mutate({ id, openedOn: toCalendarDate(today) }),
    },
    {
      icon: Package,
      label: "Not opened yet",
      description: "Add the date when you open it",
      onSelect: () => updateStockItem.mutate({ id, openedOn: null }),
    },
  ];
  if (openedOn !== null) {
    menuItems.push({
      icon: Calendar,
      label: "Keep the date",
      description: formatOpenedDate(openedOn, today),
      onSelect: onClose,
    });
  }

  return <MenuSheet title={`${name} is back in stock`} items={menuItems} onClose={onClose} />;
}
