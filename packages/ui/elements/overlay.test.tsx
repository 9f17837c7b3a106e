import { render, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView } from "react-native";
import { Overlay } from "./overlay";
import { OverlayHost } from "./overlay-host";

function renderOverlay() {
  return render(
    <OverlayHost>
      <Overlay onClose={jest.fn()}>
        <ScrollView testID="content" />
      </Overlay>
    </OverlayHost>,
  );
}

function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

test("has no touch responder above a nested scroll view", async () => {
  await renderOverlay();

  const responderRoles = listAncestors(screen.getByTestId("content"))
    .filter(({ props }) => props.onStartShouldSetResponder?.())
    .map(({ props }) => props.role);

  expect(responderRoles).toEqual([]);
});

test("dismisses the keyboard of the screen that it covers", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderOverlay();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
