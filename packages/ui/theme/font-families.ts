/** Android cannot select a weight of a font loaded at run time, so each weight is a family. */
export const FONT_FAMILIES = {
  normal: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;
