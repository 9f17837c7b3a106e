import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { buildStep } from "@dabba/domain/test/builders";
import { screen, within } from "@testing-library/react-native";
import {
  fireCardLayout,
  firePhotoEvent,
  getCapturedElement,
  INCLUDE_HIDDEN,
} from "../card-capture";
import { pressButton } from "../interactions";
import { createTestApp } from "../test-app";

jest.mock("react-native-view-shot", () => ({
  captureRef: async () => "file:///cache/card.png",
  releaseCapture: jest.fn(),
}));

test("saves a log's card as two columns with its steps and ratings", async () => {
  const { database, services, launch } = await createTestApp();
  const blend = await seedBlend(database, { steps: [buildStep({ text: "Fry the onion" })] });
  const logId = await seedCookLog(database, blend, {
    ratings: { heat: 4 },
    photoPaths: ["photos/curry.jpg"],
  });
  await launch(`/logs/${logId}`);

  await pressButton("Share card");
  await pressButton("Save to photos");

  expect(getCapturedElement("Recipe")).toHaveTextContent(/Steps1Fry the onion 10 min/);
  const rightColumn = within(getCapturedElement("Summary"));
  expect(rightColumn.getByLabelText("Heat 4 of 5", INCLUDE_HIDDEN)).toBeOnTheScreen();

  await fireCardLayout();
  await firePhotoEvent("display");

  expect(await screen.findByText("Saved to your photos")).toBeOnTheScreen();
  expect(services.photoLibrary.savedUris).toEqual(["file:///cache/card.png"]);
});
