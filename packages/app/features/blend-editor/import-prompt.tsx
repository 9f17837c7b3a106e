import { hasLines } from "@dabba/domain/forms/blend-form";
import { PressableCard } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { IconCircle } from "@dabba/ui/icons/icon-circle";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { BlendControl } from "./blend-form";

/** Offers the recipe import while the form has no lines. */
export function ImportPrompt({ control, onPress }: { control: BlendControl; onPress: () => void }) {
  const isFilled = useWatch({ control, compute: hasLines });
  if (isFilled) return null;
  return (
    <PressableCard className="mb-1 flex-row items-center gap-3" onPress={onPress}>
      <IconCircle icon={ClipboardPaste} size="large" />
      <View className="flex-1">
        <Text className="font-semibold">Paste a recipe</Text>
        <Text variant="secondary">Dabba fills in the blend for you.</Text>
      </View>
      <Icon as={ChevronRight} size={18} className="text-muted-foreground" />
    </PressableCard>
  );
}
