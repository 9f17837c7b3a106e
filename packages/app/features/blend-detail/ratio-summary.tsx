import { RatioLine } from "@dabba/app/components/ratio-line";
import type { SpiceLine } from "@dabba/domain/model/recipe";
import { calculateSpiceShares } from "@dabba/domain/proportions/spice-shares";
import { Text } from "@dabba/ui/elements/text";
import { memo } from "react";
import { View } from "react-native";

export const RatioSummary = memo(function RatioSummary({ spices }: { spices: SpiceLine[] }) {
  const { shares } = calculateSpiceShares(spices);
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="overline">
        Simplest ratio
      </Text>
      {shares.length > 0 ? (
        <RatioLine spices={spices} className="text-sm leading-[1.375rem]" />
      ) : (
        <Text className="text-sm">
          No chart or ratio yet: spices counted by the piece have no set weight. Add one by the
          spoon or gram.
        </Text>
      )}
    </View>
  );
});
