import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { FieldError } from "./field";

test("announces an error on iOS only, because Android reads its live region", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");

  await render(<FieldError message="Enter a name" />);

  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    Platform.select({ ios: ["Enter a name"], android: [] }),
  );
});
