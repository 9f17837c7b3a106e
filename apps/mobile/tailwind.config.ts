import { tailwindTheme } from "@dabba/ui/theme/tailwind-theme";
import type { Config } from "tailwindcss";

export default {
  content: [
    "./{app,services}/**/*.tsx",
    "../../packages/app/{components,features,navigation,provider}/**/*.{ts,tsx}",
    "../../packages/ui/{elements,icons,theme}/**/*.{ts,tsx}",
    "../../dev/{fakes,panel}/**/*.tsx",
  ],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each Inter weight is its own font family, so `font-semibold` selects a family, not a weight.
  corePlugins: { fontWeight: false },
  theme: tailwindTheme,
} satisfies Config;
