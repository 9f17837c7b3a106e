import { Platform } from "react-native";
import { moduleMock, notificationCenter } from "../test/expo-notifications-mock";
import { createNotifications } from "./notifications";

jest.mock("expo-notifications", () => require("../test/expo-notifications-mock").moduleMock);

function buildNotification(overrides = {}) {
  return {
    logId: "log-a",
    stepIndex: 2,
    endsAt: new Date("2027-01-08T18:10:00Z"),
    title: "Step 3 is done",
    body: "Simmer",
    ...overrides,
  };
}

const notifications = createNotifications();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T18:00:00Z") });
  notificationCenter.reset();
});

describe.each([
  ["requestPermission", "requestPermissionsAsync"],
  ["getExactAlarmPermission", "getExactAlarmPermissionsAsync"],
  ["requestExactAlarmPermission", "requestExactAlarmPermissionsAsync"],
])("%s", (methodName, nativeMethodName) => {
  it.each(["granted", "denied"])("reports %s", async (status) => {
    moduleMock[nativeMethodName].mockResolvedValueOnce({ status, granted: status === "granted" });

    expect(await notifications[methodName]()).toBe(status);
  });
});

describe("scheduleTimerNotification", () => {
  it("schedules an audible notification that the system does not defer", async () => {
    await notifications.scheduleTimerNotification(buildNotification());

    expect(notificationCenter.pending.get("timer:log-a:2")).toMatchObject({
      content: { title: "Step 3 is done", sound: true, interruptionLevel: "timeSensitive" },
      trigger: { type: "date", channelId: "step-timers", delivery: "alarmClock" },
    });
  });

  it("creates the channel on Android only", async () => {
    await notifications.scheduleTimerNotification(buildNotification());

    expect(notificationCenter.channelIds).toEqual(
      Platform.select({ android: ["step-timers"], ios: [] }),
    );
  });

  it.each([
    ["2027-01-08T18:10:00.000Z", "2027-01-08T18:10:00.000Z"],
    ["2027-01-08T18:10:00.400Z", "2027-01-08T18:10:01.000Z"],
    ["2027-01-08T17:59:59.900Z", "2027-01-08T18:00:01.000Z"],
  ])("triggers an end time of %s at %s", async (endsAt, expectedTime) => {
    await notifications.scheduleTimerNotification(buildNotification({ endsAt: new Date(endsAt) }));

    const { trigger } = notificationCenter.pending.get("timer:log-a:2");
    expect(new Date(trigger.date).toISOString()).toBe(expectedTime);
  });

  it("replaces the pending notification of the same step", async () => {
    await notifications.scheduleTimerNotification(buildNotification());
    await notifications.scheduleTimerNotification(buildNotification({ body: "Stir" }));

    expect([...notificationCenter.pending.values()]).toMatchObject([{ content: { body: "Stir" } }]);
  });

  it("rejects when scheduling fails", async () => {
    moduleMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Failed to schedule"));

    await expect(notifications.scheduleTimerNotification(buildNotification())).rejects.toThrow(
      "Failed to schedule",
    );
  });
});

it("shows a notification while the app is in the foreground", async () => {
  const [handler] = moduleMock.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it("cancels a notification whose scheduling is still in progress", async () => {
  await Promise.all([
    notifications.scheduleTimerNotification(buildNotification({ stepIndex: 1 })),
    notifications.scheduleTimerNotification(buildNotification({ stepIndex: 2 })),
    notifications.cancelTimerNotification({ logId: "log-a", stepIndex: 2 }),
  ]);

  expect([...notificationCenter.pending.keys()]).toEqual(["timer:log-a:1"]);
});

it("cancels the pending notifications of the given logs only", async () => {
  for (const logId of ["log-a", "log-ab", "log-c"]) {
    await notifications.scheduleTimerNotification(buildNotification({ logId }));
  }

  await notifications.cancelLogNotifications(["log-a", "log-c"]);

  expect([...notificationCenter.pending.keys()]).toEqual(["timer:log-ab:2"]);
});

it("dismisses the delivered notifications of the given logs only", async () => {
  notificationCenter.deliveredIdentifiers.add("timer:log-a:0").add("timer:log-b:0");

  await notifications.cancelLogNotifications(["log-a"]);

  expect([...notificationCenter.deliveredIdentifiers]).toEqual(["timer:log-b:0"]);
});

describe("subscribeToTaps", () => {
  it("reports taps until it is unsubscribed", () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToTaps(listener);

    notificationCenter.emitTap("timer:log-a:0");
    unsubscribe();
    notificationCenter.emitTap("timer:log-b:1");

    expect(listener.mock.calls).toEqual([[{ logId: "log-a", stepIndex: 0 }]]);
  });

  it("reports the tap that cold-started the app once", () => {
    const listener = jest.fn();
    notificationCenter.emitTap("timer:log-a:12");

    notifications.subscribeToTaps(listener)();
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ logId: "log-a", stepIndex: 12 }]]);
  });

  it("ignores a notification that is not a timer's", () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    notificationCenter.emitTap("group-summary");

    expect(listener).not.toHaveBeenCalled();
  });
});
