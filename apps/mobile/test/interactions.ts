import { screen, userEvent } from "@testing-library/react-native";
import { advanceTime } from "./test-app";

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

/** Waits for a control and presses it. Of several matches it takes the last, which is topmost. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await userEvent.paste(fields.at(-1), text);
  await advanceTime();
}
