import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { buildSpiceLine, buildStep } from "@dabba/domain/test/builders";
import { fireCardLayout, firePhotoEvent } from "@dabba/mobile/test/card-capture";
import { pressButton } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { screen, within } from "@testing-library/react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const IMAGE_URI = "file:///cache/card.png";
const WITH_PHOTO = { photoPaths: ["photos/curry.jpg"] };

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue(IMAGE_URI);
  releaseCapture.mockReset();
});

async function openLogCard(log = {}, recipe = {}) {
  const { database, services, launch } = await createTestApp();
  const logId = await seedCookLog(database, await seedBlend(database, recipe), log);
  await launch(`/share-card?logId=${logId}`);
  await screen.findByLabelText("Recipe");
  return services;
}

async function openBlendCard(recipe, servings) {
  const { database, launch } = await createTestApp();
  const { versionId } = await seedBlend(database, recipe);
  await launch(`/share-card?versionId=${versionId}&servings=${servings}`);
  await screen.findByLabelText("Recipe");
}

describe("blend card", () => {
  test("shows the amounts, time and salt at the requested servings", async () => {
    await openBlendCard({ steps: [buildStep({ minutes: 45 }), buildStep({ minutes: 30 })] }, 4);

    expect(screen.getByLabelText("Recipe")).toHaveTextContent(/Cumin2 tsp.*Onion600 g/);
    expect(screen.getByLabelText("Summary")).toHaveTextContent(
      /^Servings4Time1 h 15 minSalt6\.0 g/,
    );
  });

  test("uses the base servings if the parameter is invalid", async () => {
    await openBlendCard({ baseServings: 3 }, 99);
    expect(screen.getByLabelText("Summary")).toHaveTextContent(/^Servings3Salt/);
  });

  test("keeps the ratio of the base servings", async () => {
    const spices = [buildSpiceLine({ amount: "2" }), buildSpiceLine({ name: "Turmeric" })];
    await openBlendCard({ baseServings: 3, spices }, 1);
    expect(screen.getByText("Cumin 2 : Turmeric 1")).toBeOnTheScreen();
  });
});

describe("log card", () => {
  test("shows the adjusted amounts and salt", async () => {
    await openLogCard({
      adjustments: [
        { target: "spice", lineIndex: 0, line: buildSpiceLine({ amount: "3" }) },
        { target: "ingredient", lineIndex: 0, line: null },
        { target: "salt", saltGrams: "9/2" },
      ],
    });

    expect(screen.getByLabelText("Recipe")).toHaveTextContent(/Cumin3 tsp$/);
    expect(screen.getByLabelText("Summary")).toHaveTextContent(/Salt4\.5 g/);
  });

  test("shows an unrated axis as not rated", async () => {
    await openLogCard({ ratings: { aroma: 5 } });
    expect(screen.getByLabelText("Heat not rated")).toHaveTextContent(/Not rated/);
  });

  test("ignores the system font scale", async () => {
    const recipe = { spices: [buildSpiceLine({ unit: "piece" })], steps: [buildStep()] };
    await openLogCard({ ratings: { aroma: 5 }, note: "Less chilli" }, recipe);

    for (const label of ["Recipe", "Summary"]) {
      for (const text of within(screen.getByLabelText(label)).getAllByText(/./)) {
        expect(text).toHaveProp("allowFontScaling", false);
      }
    }
  });
});

describe("export", () => {
  test("captures a tall card in full as a PNG of 1,080 pixels", async () => {
    await openLogCard();

    await pressButton("Save to photos");
    await fireCardLayout(6_000);

    expect(captureRef.mock.lastCall[1]).toMatchObject({
      format: "png",
      width: 1_080,
      height: 12_000,
      sizeUnit: "px",
      useRenderInContext: true,
    });
  });

  test("deletes the temporary file after saving", async () => {
    const { photoLibrary } = await openLogCard();

    await pressButton("Save to photos");
    await fireCardLayout();

    expect(photoLibrary.savedUris).toEqual([IMAGE_URI]);
    expect(releaseCapture).toHaveBeenCalledWith(IMAGE_URI);
  });

  test("shares the file and keeps it for the receiving app", async () => {
    const { shareSheet } = await openLogCard();

    await pressButton("Share");
    await fireCardLayout();

    expect(shareSheet.sharedFiles).toEqual([{ uri: IMAGE_URI, mimeType: "image/png" }]);
    expect(releaseCapture).not.toHaveBeenCalled();
  });

  test("waits until the photo is displayed", async () => {
    await openLogCard(WITH_PHOTO);
    await pressButton("Save to photos");
    await fireCardLayout();
    expect(captureRef).not.toHaveBeenCalled();

    await firePhotoEvent("display");

    expect(captureRef).toHaveBeenCalledTimes(1);
  });

  test("omits a missing photo and captures the shorter card", async () => {
    await openLogCard(WITH_PHOTO);
    await pressButton("Save to photos");
    await fireCardLayout(800);

    await firePhotoEvent("error");
    await fireCardLayout(600);

    expect(captureRef.mock.calls.map(([, options]) => options.height)).toEqual([1_200]);
    expect(screen.queryByLabelText("Photo of the dish")).not.toBeOnTheScreen();
  });

  test("shows a toast and saves nothing if the capture fails", async () => {
    captureRef.mockRejectedValue(new Error("Failed to capture view snapshot"));
    const { photoLibrary } = await openLogCard();

    await pressButton("Save to photos");
    await fireCardLayout();

    expect(await screen.findByText("Couldn't save the card.")).toBeOnTheScreen();
    expect(photoLibrary.savedUris).toEqual([]);
  });

  test("times out if the card is never ready", async () => {
    await openLogCard(WITH_PHOTO);

    await pressButton("Share");
    await advanceTime(15_000);

    expect(await screen.findByText("Couldn't share the card.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
  });

  test("offers the system settings if permission is denied", async () => {
    const { permissions, photoLibrary, systemSettings } = await openLogCard();
    permissions.photoLibrary = "denied";

    await pressButton("Save to photos");
    await fireCardLayout();
    await pressButton("Open settings");

    expect(systemSettings.openCount).toBe(1);
    expect(photoLibrary.savedUris).toEqual([]);
  });
});

test.each([
  ["/share-card?logId=unknown", "Couldn't find this log"],
  ["/share-card?versionId=unknown", "Couldn't find this blend"],
  ["/share-card", "Couldn't find this card"],
])("reports a missing record at %s", async (path, message) => {
  await (await createTestApp()).launch(path);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
