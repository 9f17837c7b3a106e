import { RowText } from "@dabba/ui/elements/text";
import type { ReactNode } from "react";
import { View } from "react-native";

interface LineRowProps {
  name: string;
  amount: string;
  leading?: ReactNode;
  badge?: ReactNode;
}

/** A spice or ingredient with its amount. */
export function LineRow({ name, amount, leading, badge }: LineRowProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${amount}`.trim()}
      className="min-h-[48px] flex-row items-center gap-3 py-2"
    >
      {leading}
      {badge ? (
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <RowText className="shrink">{name}</RowText>
          {badge}
        </View>
      ) : (
        <RowText className="flex-1">{name}</RowText>
      )}
      <RowText className="max-w-[50%] text-right font-semibold">{amount}</RowText>
    </View>
  );
}
