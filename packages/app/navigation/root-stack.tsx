import { OverlayHost } from "@dabba/ui/elements/overlay-host";
import { useThemeColors, useThemeScheme } from "@dabba/ui/theme/theme-scope";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import { useNotificationTaps } from "./use-notification-taps";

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

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="pre-cook-check"
          options={{ presentation: "transparentModal", animation: "none" }}
        />
        <Stack.Screen name="editor" options={{ animation: "slide_from_bottom" }} />
        {/* Pro can open above Pre-cook Check, and only a modal screen can cover a modal one. */}
        <Stack.Screen
          name="pro"
          options={{ presentation: "fullScreenModal", animation: "slide_from_bottom" }}
        />
        <Stack.Screen name="share-card" options={{ animation: "slide_from_bottom" }} />
      </Stack>
    </ThemeProvider>
  );
}
