import {
  addTimerMinute,
  getRemainingMs,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
  startTimer,
} from "./step-timer";

const tenMinuteTimer = startTimer(0, 10, 0);

test("has 6 of 10 minutes remaining after 4", () => {
  expect(getRemainingMs(tenMinuteTimer, 240_000)).toBe(360_000);
});

test("expires exactly at its end time", () => {
  expect(getTimerStatus(tenMinuteTimer, 599_999)).toBe("running");
  expect(getTimerStatus(tenMinuteTimer, 600_000)).toBe("expired");
});

test("never has a negative remaining time", () => {
  expect(getRemainingMs(tenMinuteTimer, 900_000)).toBe(0);
});

test("keeps its remaining time while paused", () => {
  const timer = pauseTimer(tenMinuteTimer, 240_000);

  expect(getTimerStatus(timer, 900_000)).toBe("paused");
  expect(getRemainingMs(timer, 900_000)).toBe(360_000);
});

test("moves its end time by the length of a pause", () => {
  expect(resumeTimer(pauseTimer(tenMinuteTimer, 240_000), 300_000).endsAt).toBe(660_000);
});

describe("adding a minute", () => {
  test("extends the end time and duration of a running timer", () => {
    expect(addTimerMinute(tenMinuteTimer, 240_000)).toMatchObject({
      endsAt: 660_000,
      durationMs: 660_000,
    });
  });

  test("leaves a paused timer paused", () => {
    expect(addTimerMinute(pauseTimer(tenMinuteTimer, 240_000), 300_000)).toMatchObject({
      endsAt: null,
      pausedRemainingMs: 420_000,
    });
  });

  test("gives an expired timer a full minute", () => {
    expect(addTimerMinute(tenMinuteTimer, 900_000).endsAt).toBe(960_000);
  });
});
