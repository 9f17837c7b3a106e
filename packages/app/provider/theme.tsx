import { useSettings } from "@dabba/app/data/settings/queries";
import { THEME_COLORS } from "@dabba/ui/theme/colors";
import { ThemeScope } from "@dabba/ui/theme/theme-scope";
import { useSystemScheme } from "@dabba/ui/theme/use-system-scheme";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme } from "nativewind";
import { type PropsWithChildren, useEffect } from "react";

/** Applies the appearance setting, before the first screen renders. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const settings = useSettings();
  const appearance = settings.data?.appearance ?? "system";
  const systemScheme = useSystemScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;

  // The keyboard, date picker and share sheet follow the operating system's scheme for the app.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[scheme].background);
  }, [scheme]);

  if (!settings.isFetched) return null;
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeScope>
  );
}
