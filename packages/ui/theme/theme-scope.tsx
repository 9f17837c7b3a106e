import { vars } from "nativewind";
import { createContext, use } from "react";
import { View, type ViewProps } from "react-native";
import { type ColorScheme, THEME_COLORS, type ThemeColors } from "./colors";

const THEME_VARIABLES = { light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark) };

const SchemeContext = createContext<ColorScheme>("light");

interface ThemeScopeProps extends Omit<ViewProps, "style"> {
  scheme: ColorScheme;
}

/** A view whose descendants resolve colour tokens in `scheme`. */
export function ThemeScope({ scheme, ...viewProps }: ThemeScopeProps) {
  return (
    <SchemeContext value={scheme}>
      <View style={THEME_VARIABLES[scheme]} {...viewProps} />
    </SchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return use(SchemeContext);
}

/** Returns token values for props that take no class, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}
