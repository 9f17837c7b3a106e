import { fireEvent, screen, within } from "@testing-library/react-native";
import { advanceTime } from "./test-app";

export const INCLUDE_HIDDEN = { includeHiddenElements: true };
const FRAME_DURATION_MS = 17;

const queryCaptureView = () => within(screen.getByTestId("capture-view", INCLUDE_HIDDEN));

/** Returns the element with `label` in the invisible copy of the share card that is captured. */
export function getCapturedElement(label: string) {
  return queryCaptureView().getByLabelText(label, INCLUDE_HIDDEN);
}

/** Jest has no layout engine, so a test supplies the card's `height` in points. */
export async function fireCardLayout(height = 800) {
  const view = queryCaptureView().getByTestId("card-layout", INCLUDE_HIDDEN);
  await fireEvent(view, "layout", { nativeEvent: { layout: { width: 540, height } } });
  await advanceTime(FRAME_DURATION_MS);
}

export async function firePhotoEvent(eventName: "display" | "error") {
  await fireEvent(getCapturedElement("Photo of the dish"), eventName, { nativeEvent: {} });
  await advanceTime(FRAME_DURATION_MS);
}
