import { Asset, MediaLibrary } from "expo-media-library";
import { createPhotoLibrary } from "./photo-library";

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  MediaLibrary: { requestPermissions: jest.fn() },
}));

const { saveImage } = createPhotoLibrary();

beforeEach(() => {
  jest.resetAllMocks();
  MediaLibrary.requestPermissions.mockImplementation(async (isWriteOnly = false) => ({
    granted: isWriteOnly,
  }));
});

it("saves the image with add-only permission", async () => {
  expect(await saveImage("file:///card.png")).toBe("saved");
  expect(Asset.create).toHaveBeenCalledWith("file:///card.png");
});

it("saves nothing when the permission is denied", async () => {
  MediaLibrary.requestPermissions.mockResolvedValue({ granted: false });

  expect(await saveImage("file:///card.png")).toBe("denied");
  expect(Asset.create).not.toHaveBeenCalled();
});

it("rejects when the library cannot create the asset", async () => {
  Asset.create.mockRejectedValue(new Error("Failed to create asset"));

  await expect(saveImage("file:///card.png")).rejects.toThrow("Failed to create asset");
});
