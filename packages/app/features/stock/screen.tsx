import { QueryContent } from "@dabba/app/components/query-content";
import { ScrollToTop } from "@dabba/app/components/scroll-to-top";
import { useAgedDays } from "@dabba/app/data/settings/queries";
import { useStock, useUpdateStockItem } from "@dabba/app/data/stock/queries";
import { useToday } from "@dabba/app/provider/today";
import { formatCount } from "@dabba/domain/format-count";
import { sortStockByStatus } from "@dabba/domain/stock/stock-status";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Screen, ScreenBody } from "@dabba/ui/elements/screen";
import { ScreenTitle } from "@dabba/ui/elements/screen-title";
import Plus from "lucide-react-native/icons/plus";
import { type ComponentRef, memo, useCallback, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { StockEmptyState } from "./empty-state";
import { RestockListButton } from "./restock-list-button";
import { RestockedSheet } from "./restocked-sheet";
import { StockSkeleton } from "./skeleton";
import { StockSection } from "./stock-section";
import { StockSheet } from "./stock-sheet";

interface OpenSheet {
  kind: "form" | "restocked";
  /** Undefined for a new item. */
  stockId?: string;
}

function formatTotals(itemCount: number, warningCount: number): string {
  const warningText =
    warningCount === 0 ? "all ready" : `${formatCount(warningCount, "needs", "need")} attention`;
  return `${formatCount(itemCount, "spice")} · ${warningText}`;
}

export const StockScreen = memo(function StockScreen() {
  const stockQuery = useStock();
  const { mutate: updateStockItem } = useUpdateStockItem();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  const items = sortStockByStatus(stockQuery.data ?? [], useAgedDays(), useToday());
  const warningItems = items.filter((item) => item.status !== "ready");
  const readyItems = items.filter((item) => item.status === "ready");
  const selectedItem = items.find((item) => item.id === sheet?.stockId);
  const hasItems = items.length > 0;

  const closeSheet = () => setSheet(null);
  const openForm = useCallback((stockId?: string) => setSheet({ kind: "form", stockId }), []);
  const setInStock = useCallback(
    (stockId: string, inStock: boolean) => {
      updateStockItem(
        { id: stockId, inStock },
        { onSuccess: () => inStock && setSheet({ kind: "restocked", stockId }) },
      );
    },
    [updateStockItem],
  );

  return (
    <Screen>
      <ScrollToTop scrollRef={scrollRef} />
      <ScreenTitle
        title="Spice stock"
        subtitle={hasItems ? formatTotals(items.length, warningItems.length) : undefined}
        action={
          hasItems && (
            <IconButton
              icon={Plus}
              label="Add spice"
              variant="secondary"
              onPress={() => openForm()}
            />
          )
        }
      />
      <QueryContent query={stockQuery} subject="your stock" skeleton={<StockSkeleton />}>
        {(stock) =>
          hasItems ? (
            <ScreenBody ref={scrollRef}>
              <StockSection
                title="Needs attention"
                accessory={<RestockListButton stock={stock} />}
                items={warningItems}
                onEdit={openForm}
                onToggle={setInStock}
              />
              <StockSection
                title="Ready"
                items={readyItems}
                onEdit={openForm}
                onToggle={setInStock}
              />
            </ScreenBody>
          ) : (
            <StockEmptyState onAdd={() => openForm()} />
          )
        }
      </QueryContent>
      {sheet?.kind === "form" && (
        <StockSheet item={selectedItem} stock={items} onClose={closeSheet} />
      )}
      {sheet?.kind === "restocked" && selectedItem && (
        <RestockedSheet item={selectedItem} onClose={closeSheet} />
      )}
    </Screen>
  );
});
