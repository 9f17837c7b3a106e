import { SpiceTin } from "@dabba/app/components/spice-tin";
import { Text } from "@dabba/ui/elements/text";
import { useWindowDimensions, View } from "react-native";

/** Below this window height the mark shrinks, to keep the comparison in view. */
const COMPACT_WINDOW_HEIGHT = 740;

export function ProHeading({ title, message }: { title: string; message: string }) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View className="items-center pb-3">
      <SpiceTin size={isCompact ? 64 : 122} />
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      <Text className="mt-2 max-w-[330px] text-center text-muted-foreground">{message}</Text>
    </View>
  );
}
