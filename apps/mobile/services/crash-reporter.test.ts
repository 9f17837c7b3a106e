import * as Sentry from "@sentry/react-native";
import { NATIVE } from "@sentry/react-native/dist/js/wrapper";
import { createCrashReporter } from "./crash-reporter";

// Sentry's JavaScript runs for real. Its native bridge, which would send the events, is mocked.
jest.mock("@sentry/react-native/dist/js/wrapper");
// This cache starts an interval on import, which would outlive the test run.
jest.mock("@sentry/react-native/dist/js/utils/AsyncExpiringMap");

const DSN = "https://key@sentry.invalid/1";

async function captureEnvelopes(crashReporter, error) {
  crashReporter.captureError(error);
  await Sentry.flush();
  return NATIVE.sendEnvelope.mock.calls.map(([envelope]) => envelope);
}

beforeEach(() => {
  jest.resetAllMocks();
  // In development mode Sentry would ask Metro to symbolicate each stack trace.
  globalThis.__DEV__ = false;
  globalThis.fetch = jest.fn();
  NATIVE.isNativeAvailable.mockReturnValue(true);
  NATIVE.initNativeSdk.mockResolvedValue(true);
  NATIVE.sendEnvelope.mockResolvedValue();
  NATIVE.fetchNativeRelease.mockResolvedValue({ id: "app.dabba", version: "1.2.0", build: "7" });
  NATIVE.fetchNativeDeviceContexts.mockResolvedValue({
    user: { id: "PRIVATE installation id" },
    contexts: { device: { name: "PRIVATE device name", model: "Pixel 9" } },
  });
});

afterEach(() => Sentry.close());

test("sends the error type, stack trace, release and device model", async () => {
  const [[, [[, event]]]] = await captureEnvelopes(createCrashReporter(DSN), new RangeError("x"));

  expect(event).toMatchObject({
    release: "app.dabba@1.2.0+7",
    contexts: { device: { model: "Pixel 9" } },
    exception: { values: [{ type: "RangeError", stacktrace: { frames: expect.any(Array) } }] },
  });
});

test("sends no personal data", async () => {
  const crashReporter = createCrashReporter(DSN);
  Sentry.setUser({ email: "PRIVATE email" });
  Sentry.setTag("blend", "PRIVATE tag");
  Sentry.setExtra("note", "PRIVATE note");
  Sentry.setContext("route", { path: "PRIVATE path" });
  Sentry.addBreadcrumb({ message: "PRIVATE breadcrumb" });
  const error = new Error("Failed query\nparams: PRIVATE note\n  at PRIVATE home (PRIVATE:7:30)", {
    cause: new Error("PRIVATE cause\nsee https://PRIVATE.example/recipe.html"),
  });

  const envelopes = await captureEnvelopes(crashReporter, error);

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toContain("PRIVATE");
});

test("sends nothing without a DSN", async () => {
  expect(await captureEnvelopes(createCrashReporter(undefined), new Error("x"))).toEqual([]);
});
