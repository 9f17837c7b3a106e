import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { createShareSheet } from "./share-sheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { shareFile, shareText } = createShareSheet();
const shareMessage = jest.spyOn(Share, "share");

it("shares a file with its MIME type", async () => {
  await shareFile({ uri: "file:///backup.zip", mimeType: "application/zip" });

  expect(shareAsync).toHaveBeenCalledWith("file:///backup.zip", { mimeType: "application/zip" });
});

it("rejects when the file cannot be shared", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Failed to share the file"));

  await expect(shareFile({ uri: "file:///card.png", mimeType: "image/png" })).rejects.toThrow(
    "Failed to share the file",
  );
});

it("shares text as a message", async () => {
  shareMessage.mockResolvedValueOnce({ action: "sharedAction" });

  await shareText("Cumin\nTurmeric");

  expect(shareMessage).toHaveBeenCalledWith({ message: "Cumin\nTurmeric" });
});

it("resolves when the user dismisses the sheet", async () => {
  shareMessage.mockResolvedValueOnce({ action: "dismissedAction" });

  await expect(shareText("Cumin")).resolves.toBeUndefined();
});

it("rejects when the text cannot be shared", async () => {
  shareMessage.mockRejectedValueOnce(new Error("Failed to open share dialog"));

  await expect(shareText("Cumin")).rejects.toThrow("Failed to open share dialog");
});
