import { hasLines } from "@dabba/domain/forms/blend-form";
import { PressableCard } from "@dabba/ui/elements/card";
import { CardSummary } from "@dabba/ui/elements/card-summary";
import { Icon } from "@dabba/ui/icons/icon";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useWatch } from "react-hook-form";
import type { BlendControl } from "./blend-form";

/** Offers the recipe import while the form has no lines. */
export function ImportPrompt({ control, onPress }: { control: BlendControl; onPress: () => void }) {
  const isFilled = useWatch({ control, compute: hasLines });
  if (isFilled) return null;
  return (
    <PressableCard className="mb-1 flex-row items-center gap-3" onPress={onPress}>
      <CardSummary
        icon={ClipboardPaste}
        title="Paste a recipe"
        description="Dabba fills in the blend for you."
      />
      <Icon as={ChevronRight} size={18} className="text-muted-foreground" />
    </PressableCard>
  );
}
