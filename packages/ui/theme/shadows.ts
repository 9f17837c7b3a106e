import { StyleSheet } from "react-native";

/** NativeWind maps `shadow-*` classes to Android's hard elevation; `boxShadow` is soft on both. */
export const SHADOWS = StyleSheet.create({
  card: { boxShadow: "0 4px 14px rgba(17, 22, 17, 0.06)" },
  control: { boxShadow: "0 1px 3px rgba(17, 22, 17, 0.14)" },
  floating: { boxShadow: "0 8px 20px rgba(17, 22, 17, 0.24)" },
});
