import { PHASE_LABELS } from "@dabba/domain/labels";
import type { SpicePhase } from "@dabba/domain/model/recipe";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import Flame from "lucide-react-native/icons/flame";
import Soup from "lucide-react-native/icons/soup";
import Sparkles from "lucide-react-native/icons/sparkles";
import { memo } from "react";
import { View } from "react-native";

const PHASE_ICONS = { tempering: Flame, powder: Soup, finishing: Sparkles };

export const PhaseHeading = memo(function PhaseHeading({ phase }: { phase: SpicePhase }) {
  return (
    <View className="flex-row items-center gap-1.5 pt-3 pb-1">
      <Icon as={PHASE_ICONS[phase]} size={14} className="text-muted-foreground" />
      <Text role="heading" variant="overline">
        {PHASE_LABELS[phase]}
      </Text>
    </View>
  );
});
