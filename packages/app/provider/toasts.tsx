import { MAX_FONT_SCALE } from "@dabba/ui/elements/text";
import { FONT_FAMILIES } from "@dabba/ui/theme/font-families";
import { useThemeColors, useThemeScheme } from "@dabba/ui/theme/theme-scope";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

/** Toasts appear below a screen's header, which has its back button. */
const HEADER_HEIGHT = 60;

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  return (
    <Toaster
      theme={scheme}
      offset={top + HEADER_HEIGHT}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      toastOptions={{
        style: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
        titleStyle: {
          color: colors.foreground,
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: "normal",
        },
        descriptionStyle: { color: colors["muted-foreground"], fontFamily: FONT_FAMILIES.normal },
      }}
    />
  );
}
