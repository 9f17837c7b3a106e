import { ChipRow } from "@dabba/ui/elements/chip";
import { Text } from "@dabba/ui/elements/text";
import type { ReactElement } from "react";
import { View } from "react-native";

/** Suggestion chips. An empty row keeps its height, so that the sheet does not move while typing. */
export function SuggestionRow({ children }: { children: ReactElement[] }) {
  if (children.length > 0) return <ChipRow label="Suggestions">{children}</ChipRow>;
  return (
    <View className="min-h-[44px] justify-center">
      <Text variant="secondary">The name is kept as you type it.</Text>
    </View>
  );
}
