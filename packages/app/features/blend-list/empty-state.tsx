import { EmptyTin } from "@dabba/app/components/spice-tin";
import { Button } from "@dabba/ui/elements/button";
import { StatusPanel } from "@dabba/ui/elements/status-panel";
import Plus from "lucide-react-native/icons/plus";

interface BlendListEmptyStateProps {
  onCreate: () => void;
  onOpenTemplates: () => void;
}

export function BlendListEmptyState({ onCreate, onOpenTemplates }: BlendListEmptyStateProps) {
  return (
    <StatusPanel
      illustration={<EmptyTin />}
      title="No blends yet"
      message="Write down the curry you make now. Every cook after that makes it a little more yours."
    >
      <Button label="Create a blend" icon={Plus} onPress={onCreate} className="px-5" />
      <Button label="Start from a classic" variant="ghost" onPress={onOpenTemplates} />
    </StatusPanel>
  );
}
