import { useAgedDays } from "@dabba/app/data/settings/queries";
import { useServices } from "@dabba/app/provider/services";
import type { SpiceStock } from "@dabba/domain/model/stock";
import { formatRestockList } from "@dabba/domain/stock/format-restock-list";
import { Button } from "@dabba/ui/elements/button";
import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";

export function RestockListButton({ stock }: { stock: SpiceStock[] }) {
  const { shareSheet } = useServices();
  const agedDays = useAgedDays();
  const shareList = useMutation({
    mutationFn: () => shareSheet.shareText(formatRestockList(stock, agedDays, Date.now())),
    meta: { errorMessage: "Couldn't share the shopping list." },
  });
  return (
    <Button
      label="Shopping list"
      icon={Share}
      variant="ghost"
      size="small"
      className="-my-2 gap-1.5 px-0"
      onPress={() => shareList.mutate()}
    />
  );
}
