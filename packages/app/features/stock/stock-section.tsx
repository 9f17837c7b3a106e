import type { StockWithStatus } from "@dabba/domain/stock/stock-status";
import { Card } from "@dabba/ui/elements/card";
import { useDeferredItems } from "@dabba/ui/elements/deferred";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import type { ReactNode } from "react";
import { StockRow, type StockRowCallbacks } from "./stock-row";

const ROWS_PER_SCREEN = 11;

interface StockSectionProps extends StockRowCallbacks {
  title: string;
  accessory?: ReactNode;
  items: StockWithStatus[];
}

/** Renders nothing if `items` is empty. */
export function StockSection({ title, accessory, items, ...callbacks }: StockSectionProps) {
  const mountedItems = useDeferredItems(items, ROWS_PER_SCREEN);
  if (items.length === 0) return null;
  return (
    <Section title={title} titleVariant="overline" accessory={accessory}>
      <Card className="py-1">
        <SeparatedRows>
          {mountedItems.map((item) => (
            <StockRow key={item.id} {...item} {...callbacks} />
          ))}
        </SeparatedRows>
      </Card>
    </Section>
  );
}
