import { useColorScheme } from "react-native";
import type { ColorScheme } from "./colors";

export function useSystemScheme(): ColorScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}
