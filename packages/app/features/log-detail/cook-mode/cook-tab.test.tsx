import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { buildStep } from "@dabba/domain/test/builders";
import { changeAppState } from "@dabba/mobile/test/app-state";
import { changeAmount } from "@dabba/mobile/test/editor-interactions";
import { findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { act, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import * as stepCardModule from "./step-card";

jest.mock("expo-haptics");
jest.mock("expo-keep-awake");

const MINUTE_MS = 60_000;
const STEPS = [
  buildStep({ text: "Fry the onion", minutes: 10 }),
  buildStep({ text: "Toast the spices", minutes: 1 }),
  buildStep({ text: "Serve", minutes: null }),
];

async function createCookingApp(steps = STEPS) {
  const app = await createTestApp();
  const blend = await seedBlend(app.database, { steps });
  const logId = await seedCookLog(app.database, blend, { status: "cooking" });
  return { ...app, ...app.services, blend, logId, logPath: `/logs/${logId}` };
}

async function openCookMode({ steps, ...permissions } = {}) {
  const app = await createCookingApp(steps);
  Object.assign(app.permissions, permissions);
  await app.launch(app.logPath);
  await screen.findByText("Spices");
  return app;
}

/** Moves the clock without running JavaScript timers, as when the app is suspended. */
function skipSystemTime(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
}

let wakeLockCount = 0;

function useCountedWakeLock() {
  useEffect(() => {
    wakeLockCount += 1;
    return () => {
      wakeLockCount -= 1;
    };
  }, []);
}

beforeEach(() => jest.clearAllMocks());

describe("checklist and steps", () => {
  test("checks and the step index survive a relaunch", async () => {
    const { relaunch, logPath } = await openCookMode();
    await pressControl("checkbox", "Cumin 1 tsp");
    await pressControl("checkbox", "Salt 3.0 g");
    await pressControl("checkbox", "Cumin 1 tsp");
    await pressButton("Next step");

    await relaunch(logPath);

    expect(await screen.findByText("Step 2 of 3")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("Salt 3.0 g");
  });

  test("adjusting a line keeps its check", async () => {
    await openCookMode();
    await pressControl("checkbox", "Cumin 1 tsp");

    await changeAmount("Change Cumin 1 tsp", "2");

    expect(await screen.findByRole("checkbox", { name: "Cumin 2 tsp" })).toBeChecked();
  });

  test("Previous step goes back from a step selected in the list", async () => {
    await openCookMode();

    await pressButton("Serve");
    await pressButton("Previous step");

    expect(screen.getByText("Step 2 of 3")).toBeOnTheScreen();
  });

  test("a last step without minutes has no timer and no next step", async () => {
    await openCookMode();

    await pressButton("Serve");

    expect(screen.queryByRole("timer")).toBeNull();
    expect(await findButton("Next step")).toBeDisabled();
  });

  test("a recipe without steps is only a checklist", async () => {
    await openCookMode({ steps: [] });

    expect(screen.getAllByRole("checkbox")).toHaveLength(3);
    expect(screen.queryByText(/^Step/)).toBeNull();
  });

  test("the screen stays awake until the cook is finished", async () => {
    useKeepAwake.mockImplementation(useCountedWakeLock);
    await openCookMode();
    expect(wakeLockCount).toBe(1);

    await pressButton("Mark finished");

    expect(wakeLockCount).toBe(0);
  });
});

describe("a timer", () => {
  test("counts down each second", async () => {
    await openCookMode();
    await pressButton("Start timer");

    await advanceTime(1_000);
    expect(screen.getByRole("timer")).toHaveTextContent("9:59");
    await advanceTime(1_000);
    expect(screen.getByRole("timer")).toHaveTextContent("9:58");
  });

  test("ticks without re-rendering its step card", async () => {
    const renderStepCard = jest.spyOn(stepCardModule, "StepCard");
    await openCookMode();
    await pressButton("Start timer");
    await advanceTime(1_000);
    expect(renderStepCard).toHaveBeenCalled();
    renderStepCard.mockClear();

    await advanceTime(1_000);

    expect(screen.getByRole("timer")).toHaveTextContent("9:58");
    expect(renderStepCard).not.toHaveBeenCalled();
  });

  test("has 6 of 10 minutes remaining after 4 in the background", async () => {
    await openCookMode();
    await pressButton("Start timer");

    await changeAppState("background");
    skipSystemTime(4 * MINUTE_MS);
    await changeAppState("active");

    expect(screen.getByRole("timer")).toHaveTextContent("6:00");
  });

  test("has 6 of 10 minutes remaining after 4 with the app closed", async () => {
    const { relaunch, logPath } = await openCookMode();
    await pressButton("Start timer");

    skipSystemTime(4 * MINUTE_MS);
    await relaunch(logPath);

    expect(await screen.findByRole("timer")).toHaveTextContent("6:00");
  });

  test("loses no time while paused, even across a relaunch", async () => {
    const { relaunch, logPath } = await openCookMode();
    await pressButton("Start timer");
    await advanceTime(MINUTE_MS);
    await pressButton("Pause timer");

    skipSystemTime(30 * MINUTE_MS);
    await relaunch(logPath);
    await pressButton("Resume timer");
    await advanceTime(MINUTE_MS);

    expect(screen.getByRole("timer")).toHaveTextContent("8:00");
  });

  test("returns to the step's minutes on reset", async () => {
    await openCookMode();
    await pressButton("Start timer");
    await pressButton("+1 min");
    await pressButton("Pause timer");

    await pressButton("Reset timer");

    expect(screen.getByRole("timer")).toHaveTextContent("10:00");
  });

  test("stays visible while another step's timer runs, and selects its step on a tap", async () => {
    const { notifications } = await openCookMode();
    await pressButton("Start timer");
    await pressButton("Next step");
    await pressButton("Start timer");
    await advanceTime(30_000);

    await pressButton("Step 1 · 9:30");

    expect(await findButton("Step 2 · 0:30")).toBeOnTheScreen();
    expect(notifications.scheduled).toMatchObject([{ stepIndex: 0 }, { stepIndex: 1 }]);
  });

  test("plays one haptic when it expires, also on the Result tab", async () => {
    await openCookMode();
    await pressButton("Start timer");
    await pressControl("tab", "Result");

    await advanceTime(10 * MINUTE_MS);
    await pressButton("Step 1 · Time's up");

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test("works on screen without the notification permission", async () => {
    const { notifications } = await openCookMode({ notifications: "denied" });
    await pressButton("Start timer");

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
    expect(notifications.scheduled).toEqual([]);
  });

  test("that cannot be stored schedules no notification", async () => {
    const { sqlite, notifications } = await openCookMode();
    sqlite.failStatements();

    await pressButton("Start timer");

    expect(await screen.findByText("Couldn't save the timer.")).toBeOnTheScreen();
    expect(notifications.scheduled).toEqual([]);
  });
});

describe("a timer's notification", () => {
  test("needs no permission until the first timer starts", async () => {
    const { notifications } = await openCookMode();
    expect(notifications.permissionRequestCount).toBe(0);

    await pressButton("Start timer");

    expect(notifications.permissionRequestCount).toBe(1);
  });

  test("moves when a minute is added", async () => {
    const { notifications } = await openCookMode();
    await pressButton("Start timer");
    const [{ endsAt }] = notifications.scheduled;

    await pressButton("+1 min");

    expect(notifications.scheduled.map((scheduled) => scheduled.endsAt - endsAt)).toEqual([60_000]);
  });

  test("is not cancelled at expiry, which would dismiss it", async () => {
    const { notifications } = await openCookMode();
    await pressButton("Start timer");

    await advanceTime(10 * MINUTE_MS);

    expect(notifications.scheduled).toMatchObject([
      { title: "Time's up: step 1 of Weeknight curry", body: "Fry the onion" },
    ]);
  });

  test.each([
    ["pausing", ["Pause timer"]],
    ["finishing", ["Mark finished"]],
    ["deleting", ["More actions", "Delete log", "Delete log"]],
  ])("is cancelled by %s", async (_, buttonLabels) => {
    const { notifications } = await openCookMode();
    await pressButton("Start timer");
    expect(notifications.scheduled).toHaveLength(1);

    for (const label of buttonLabels) await pressButton(label);

    expect(notifications.scheduled).toEqual([]);
  });

  test("is scheduled after the permission is granted in the system settings", async () => {
    const { notifications, permissions } = await openCookMode({ notifications: "denied" });
    await pressButton("Start timer");

    await pressButton("Open settings");
    permissions.notifications = "granted";
    await changeAppState("active");

    expect(notifications.scheduled).toHaveLength(1);
  });

  test("is rescheduled once exact alarms are allowed", async () => {
    const { notifications, permissions } = await openCookMode({ exactAlarm: "denied" });
    await pressButton("Start timer");
    const inexactNotifications = notifications.scheduled.splice(0);

    permissions.exactAlarm = "granted";
    await pressButton("Open settings");

    expect(inexactNotifications).toHaveLength(1);
    expect(notifications.scheduled).toEqual(inexactNotifications);
    expect(screen.queryByText(/^Timer alerts may come late/)).toBeNull();
  });

  test("opens its log when tapped on another log", async () => {
    const { database, blend, launch, notifications, logId } = await createCookingApp();
    await launch(`/logs/${await seedCookLog(database, blend)}`);
    await screen.findByText("Cook 2");

    await act(async () => notifications.emitTap({ logId, stepIndex: 0 }));

    expect(await screen.findByText("Step 1 of 3")).toBeOnTheScreen();
  });

  test("opens no second screen when tapped on its own log", async () => {
    const { notifications, logId } = await openCookMode();

    await act(async () => notifications.emitTap({ logId, stepIndex: 0 }));
    await pressButton("Back");

    expect(await screen.findByRole("heading", { name: "Blends" })).toBeOnTheScreen();
  });

  test("opens its log when the tap starts the app", async () => {
    const { launch, notifications, logId } = await createCookingApp();
    notifications.launchTap = { logId, stepIndex: 0 };

    await launch();

    expect(await screen.findByText("Step 1 of 3")).toBeOnTheScreen();
  });
});
