import { Platform } from "react-native";

/** A decimal keypad has no slash or space, which "1 1/2" needs. */
export const AMOUNT_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";
