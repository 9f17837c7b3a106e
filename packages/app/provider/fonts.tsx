import { FONT_ASSETS } from "@dabba/ui/theme/font-assets";
import { useFonts } from "expo-font";
import type { PropsWithChildren } from "react";

/** Renders `children` once Inter has loaded. If loading fails, text uses the system font. */
export function FontProvider({ children }: PropsWithChildren) {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error ? children : null;
}
