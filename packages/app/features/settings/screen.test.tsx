import { enqueueFeedback } from "@dabba/app/data/feedback/repository";
import { getSettings, updateSettings } from "@dabba/app/data/settings/repository";
import { seedBlend, seedCookLogs, seedPro, seedStockItem } from "@dabba/app/test/seed";
import { fillField, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking } from "react-native";

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));

async function openSettings(seedApp = async () => {}) {
  const app = await createTestApp();
  await seedApp(app);
  await app.launch("/settings");
  return app;
}

describe("plan", () => {
  test.each([
    [8, "8 of 10 logs", 80],
    [12, "12 logs, over the free 10", 100],
  ])("shows the free usage of %i logs", async (logCount, expectedText, expectedPercent) => {
    await openSettings(async ({ database }) =>
      seedCookLogs(database, await seedBlend(database), logCount),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText("Free logs used")).toHaveAccessibilityValue({
      now: expectedPercent,
    });
  });

  test("shows Pro without an offer to buy it", async () => {
    await openSettings(({ database }) => seedPro(database));

    expect(await screen.findByText("Dabba Pro")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Get Pro" })).toBeNull();
  });
});

describe("aged threshold", () => {
  test("applies a preset to the stock", async () => {
    await openSettings(({ database }) => seedStockItem(database, { openedOn: "2026-10-01" }));

    await pressButton("Spices age after, 180 days");
    await pressControl("radio", "3 months");
    await pressButton("Done");
    await pressControl("tab", "Stock");

    expect(await screen.findByRole("button", { name: /^Cumin, Aged/ })).toBeOnTheScreen();
  });

  test.each(["30", "730"])("accepts %s", async (text) => {
    await openSettings();

    await pressButton(/^Spices age after/);
    await fillField("Days since opening", text);
    await pressButton("Done");

    expect(await screen.findByText(`${text} days`)).toBeOnTheScreen();
  });

  test.each(["29", "731", "90.5"])("rejects %s", async (text) => {
    const { database } = await openSettings();

    await pressButton(/^Spices age after/);
    await fillField("Days since opening", text);
    await pressButton("Done");

    expect(await screen.findByRole("alert")).toHaveTextContent("Use a whole number from 30 to 730");
    expect(await getSettings(database)).toMatchObject({ agedDays: 180 });
  });
});

test("keeps the appearance after a relaunch", async () => {
  const { relaunch } = await openSettings();

  await pressButton("Appearance, System");
  await pressControl("radio", "Dark");
  await relaunch("/settings");

  expect(await screen.findByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen();
});

test("shows the date of the last backup", async () => {
  const lastBackupAt = new Date(2027, 0, 2).getTime();
  await openSettings(({ database }) => updateSettings(database, { lastBackupAt }));

  expect(await screen.findByRole("button", { name: "Back up, Last on 2 Jan" })).toBeOnTheScreen();
});

test("counts queued feedback", async () => {
  await openSettings(async ({ database, services }) => {
    services.connectivity.isConnected = false;
    await enqueueFeedback(database, { category: "bug", text: "The timer stops", appVersion: null });
  });

  expect(await screen.findByRole("button", { name: "Send feedback, 1 queued" })).toBeOnTheScreen();
});

test("shows the app version", async () => {
  Constants.expoConfig.version = "1.2.3";
  await openSettings();

  expect(await screen.findByText("Dabba 1.2.3")).toBeOnTheScreen();
});

test("opens the configured privacy policy", async () => {
  Constants.expoConfig.extra = { privacyPolicyUrl: "https://example.com/privacy" };
  await openSettings();

  await pressButton("Privacy policy");

  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/privacy");
});

test.each([
  ["Get Pro", "Keep refining"],
  ["Back up, Not yet", "Back up"],
  ["Restore from a backup", "Restore from a backup"],
  ["Send feedback", "Send feedback"],
])("%s opens the screen titled %s", async (buttonName, name) => {
  await openSettings();

  await pressButton(buttonName);

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});
