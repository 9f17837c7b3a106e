import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { createPhotoPicker } from "./photo-picker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const pickPhotos = (source, maxCount) =>
  createPhotoPicker().pickPhotos({ logId: "log-1", source, maxCount });

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
});

describe.each([
  ["camera", launchCameraAsync],
  ["library", launchImageLibraryAsync],
])("%s", (source, launchPicker) => {
  it("returns the picked URI", async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a.heic" }] });

    expect(await pickPhotos(source, 6)).toEqual({ status: "picked", uris: ["file:///a.heic"] });
  });

  it("reports a cancellation", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhotos(source, 6)).toEqual({ status: "cancelled" });
  });

  it("rejects when the picker fails", async () => {
    launchPicker.mockRejectedValue(new Error("Failed to pick media"));

    await expect(pickPhotos(source, 6)).rejects.toThrow("Failed to pick media");
  });
});

it("does not launch the camera when its permission is denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

  expect(await pickPhotos("camera", 1)).toEqual({ status: "denied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it("reports a storage permission that is refused at camera launch as denied", async () => {
  launchCameraAsync.mockRejectedValue(
    Object.assign(new Error("User rejected permissions"), {
      code: "ERR_USER_REJECTED_PERMISSIONS",
    }),
  );

  expect(await pickPhotos("camera", 1)).toEqual({ status: "denied" });
});

it("limits the library selection to maxCount", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickPhotos("library", 4);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
  );
});

it("rejects a maxCount of 0 instead of allowing any number", async () => {
  await expect(pickPhotos("library", 0)).rejects.toThrow("maxCount must be at least 1, received 0");
});

describe("takeInterruptedPick", () => {
  afterEach(() => jest.restoreAllMocks());

  it("returns the photo with the log that a previous instance requested it for", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await pickPhotos("camera", 1);
    getPendingResultAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: "file:///a.jpg" }],
    });

    expect(await createPhotoPicker().takeInterruptedPick()).toEqual({
      logId: "log-1",
      uris: ["file:///a.jpg"],
    });
  });

  it.each([
    ["no pending result", null],
    ["a cancellation", { canceled: true, assets: null }],
    ["an error result", { code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" }],
  ])("returns null for %s", async (_name, result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await createPhotoPicker().takeInterruptedPick()).toBeNull();
  });
});
