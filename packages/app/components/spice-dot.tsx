import { getSpiceColor } from "@dabba/domain/catalog/spice-color";
import { memo } from "react";
import { View } from "react-native";

export const SpiceDot = memo(function SpiceDot({ name }: { name: string }) {
  return (
    <View
      className="h-[12px] w-[12px] rounded-full"
      style={{ backgroundColor: getSpiceColor(name) }}
    />
  );
});
