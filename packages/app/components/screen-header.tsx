import { goBack } from "@dabba/app/navigation/go-back";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Text } from "@dabba/ui/elements/text";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: "Back" },
  close: { icon: X, label: "Close" },
};

interface ScreenHeaderProps {
  title?: string;
  leadingButton?: keyof typeof LEADING_BUTTONS;
  onLeadingPress?: () => void;
}

/** The top bar of a stack screen. `children` are its trailing icon buttons. */
export function ScreenHeader({
  title,
  leadingButton = "back",
  onLeadingPress = goBack,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={onLeadingPress} />
      <View className="flex-1 pl-1.5">
        {title ? (
          <Text role="heading" variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
