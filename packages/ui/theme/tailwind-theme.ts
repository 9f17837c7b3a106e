import type { Config } from "tailwindcss";
import { THEME_COLORS } from "./colors";
import { FONT_FAMILIES } from "./font-families";

const tokenColors = Object.keys(THEME_COLORS.light).map((token) => [token, `var(--${token})`]);

/** Replaces Tailwind's palette, so that no class can bypass the dark theme. */
export const tailwindTheme: Config["theme"] = {
  colors: { transparent: "transparent", ...Object.fromEntries(tokenColors) },
  fontFamily: FONT_FAMILIES,
  fontSize: {
    xs: ["0.75rem", "1rem"],
    sm: ["0.875rem", "1.25rem"],
    base: ["1rem", "1.375rem"],
    lg: ["1.0625rem", "1.375rem"],
    xl: ["1.25rem", "1.625rem"],
    "2xl": ["1.5rem", "1.875rem"],
    "3xl": ["1.875rem", "2.25rem"],
    "5xl": ["2.75rem", "3.25rem"],
  },
  extend: {
    borderRadius: { lg: "12px", xl: "14px", "2xl": "18px", "3xl": "28px" },
    letterSpacing: { tighter: "-0.9px", tight: "-0.3px", wide: "0.5px" },
  },
};
