import { OverlayHost } from "@dabba/ui/elements/overlay-host";
import { useThemeColors, useThemeScheme } from "@dabba/ui/theme/theme-scope";
import { DefaultTheme, type NativeStackNavigationOptions, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import { useInterruptedPhotoPick } from "./use-interrupted-photo-pick";
import { useNotificationTaps } from "./use-notification-taps";

/** `Stack.Screen` elements would reorder the routes, which renders the app twice at launch. */
const ROUTE_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  "pre-cook-check": { presentation: "transparentModal", animation: "none" },
  editor: { animation: "slide_from_bottom" },
  // Pro can open above Pre-cook Check, and only a modal screen can cover a modal one.
  pro: { presentation: "fullScreenModal", animation: "slide_from_bottom" },
  "share-card": { animation: "slide_from_bottom" },
};

export function RootStack() {
  const scheme = useThemeScheme();
  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background },
    }),
    [scheme, background],
  );

  useEffect(() => hideSplashScreen(), []);
  useNotificationTaps();
  useInterruptedPhotoPick();

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, ...ROUTE_OPTIONS[route.name] })}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      />
    </ThemeProvider>
  );
}
