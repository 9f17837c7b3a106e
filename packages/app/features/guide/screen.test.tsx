import { getSettings } from "@dabba/app/data/settings/repository";
import { pressButton } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Dimensions } from "react-native";

afterEach(() => jest.restoreAllMocks());

async function launchFreshInstall() {
  const app = await createTestApp({ guideDone: false });
  await app.launch();
  await screen.findByLabelText("Card 1 of 5");
  return app;
}

async function replayGuide() {
  const app = await createTestApp();
  await app.launch("/settings");
  await pressButton("Replay the guide");
  return app;
}

async function completeGuide() {
  for (const buttonName of ["Next", "Next", "Next", "Next", "Start"]) await pressButton(buttonName);
}

describe("cards", () => {
  test("follows a swipe to the last card, which offers Start", async () => {
    await launchFreshInstall();
    const contentOffset = { x: 4 * Dimensions.get("window").width };

    await fireEvent.scroll(screen.getByLabelText("Guide"), { nativeEvent: { contentOffset } });

    expect(screen.getByLabelText("Card 5 of 5")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  test("shows the previous card on hardwareBackPress", async () => {
    await launchFreshInstall();
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await pressButton("Next");
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(() => expect(handleBackPress()).toBe(true));

    expect(screen.getByLabelText("Card 1 of 5")).toBeOnTheScreen();
  });

  test("scales the example with its stepper", async () => {
    await launchFreshInstall();

    await pressButton("Increase servings");

    expect(screen.getByLabelText("Salt 15.0 g")).toBeOnTheScreen();
  });
});

describe("first run", () => {
  test("does not mount the tabs beneath the guide", async () => {
    await launchFreshInstall();

    expect(screen.queryAllByText("Blends", { includeHiddenElements: true })).toEqual([]);
  });

  test("does not return after a relaunch", async () => {
    const { relaunch } = await launchFreshInstall();

    await pressButton("Skip");
    await relaunch();

    expect(await screen.findByText("No blends yet")).toBeOnTheScreen();
  });
});

describe.each([
  ["first run", launchFreshInstall],
  ["replay", replayGuide],
])("leaving a %s", (_name, openGuide) => {
  test("Skip opens the blend list and enables no hints", async () => {
    const { database } = await openGuide();

    await pressButton("Skip");

    expect(await screen.findByText("No blends yet")).toBeOnTheScreen();
    expect(await getSettings(database)).toMatchObject({ guideDone: true, pendingHintIds: [] });
  });

  test("Start opens an empty editor directly above the blend list", async () => {
    await openGuide();

    await completeGuide();
    expect(await screen.findByRole("heading", { name: "New blend" })).toBeOnTheScreen();
    await act(() => router.back());
    await advanceTime();

    expect(await screen.findByText("No blends yet")).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });
});

test("Back returns from a replay to Settings", async () => {
  await replayGuide();

  await pressButton("Back");

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});
