const lightColors = {
  background: "#F4F6F1",
  card: "#FFFFFF",
  foreground: "#1E2B20",
  muted: "#E9EEE4",
  "muted-foreground": "#5A6A5B",
  primary: "#386641",
  "primary-foreground": "#FFFFFF",
  secondary: "#E0EBDC",
  "secondary-foreground": "#284B30",
  warning: "#FCF0D3",
  "warning-foreground": "#7A5200",
  destructive: "#FBE6E1",
  "destructive-foreground": "#B3341F",
  border: "#E3E9DE",
  input: "#84927F",
  /** The selected segment on a `muted` track. */
  selected: "#FFFFFF",
  /** Decoration only: its contrast is too low for text. */
  accent: "#E9A820",
  scrim: "rgba(14, 20, 14, 0.45)",
};

export type ColorScheme = "light" | "dark";
export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  background: "#111611",
  card: "#1C231C",
  foreground: "#ECF1E9",
  muted: "#273027",
  "muted-foreground": "#A2B0A0",
  primary: "#9BCB9A",
  "primary-foreground": "#10240F",
  secondary: "#2A3C2B",
  "secondary-foreground": "#C5E3C2",
  warning: "#3A2F12",
  "warning-foreground": "#F2CB6B",
  destructive: "#40211B",
  "destructive-foreground": "#FF9C87",
  border: "#2C362C",
  input: "#6A7869",
  selected: "#435143",
  accent: "#E9A820",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};
