import { EmptyTin } from "@dabba/app/components/spice-tin";
import { useAddStockItems, useBlendSpiceNames } from "@dabba/app/data/stock/queries";
import { formatCount } from "@dabba/domain/format-count";
import { Button } from "@dabba/ui/elements/button";
import { StatusPanel } from "@dabba/ui/elements/status-panel";
import Plus from "lucide-react-native/icons/plus";

export function StockEmptyState({ onAdd }: { onAdd: () => void }) {
  const blendSpiceNames = useBlendSpiceNames().data ?? [];
  const addStockItems = useAddStockItems();
  return (
    <StatusPanel
      illustration={<EmptyTin />}
      title="No spices yet"
      message="Add the spices on your shelf. Before you cook, Dabba tells you what has run out or aged."
    >
      <Button label="Add spice" icon={Plus} onPress={onAdd} className="px-5" />
      {blendSpiceNames.length > 0 && (
        <Button
          label={`Add ${formatCount(blendSpiceNames.length, "spice")} from my blends`}
          variant="ghost"
          className="px-1"
          onPress={() => addStockItems.mutate(blendSpiceNames)}
        />
      )}
    </StatusPanel>
  );
}
