import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  // The library's mock returns a new ref on every render, unlike the real hook.
  useAnimatedRef: () => require("react").useRef(null),
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// React Native provides this global, but its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 50);
