import { Linking } from "react-native";
import { createSystemSettings } from "./system-settings";

const openSettings = jest.spyOn(Linking, "openSettings");

beforeEach(() => openSettings.mockReset());

it("opens the app's page in the system settings", async () => {
  await createSystemSettings().open();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("rejects when the settings cannot be opened", async () => {
  openSettings.mockRejectedValue(new Error("Unable to open app settings"));

  await expect(createSystemSettings().open()).rejects.toThrow("Unable to open app settings");
});
