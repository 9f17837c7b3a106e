import type { CrashReporter } from "@dabba/app/services/crash-reporter";
import * as Sentry from "@sentry/react-native";

/** A message can quote the user's text: a failed query, for example, lists its SQL parameters. */
function redactException({
  type,
  value,
  stacktrace,
  mechanism,
}: Sentry.Exception): Sentry.Exception {
  // The stack parser takes a message line such as "at home (7:30)" for a frame.
  const frames = stacktrace?.frames?.map((frame) =>
    frame.function && value?.includes(frame.function) ? { ...frame, function: undefined } : frame,
  );
  return {
    type,
    value: "[redacted]",
    stacktrace: frames && { frames },
    mechanism: mechanism && { ...mechanism, data: undefined },
  };
}

/** Rebuilds `event` from an allowlist, so that a field added by a later SDK is not sent. */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Starts Sentry, which then also reports uncaught errors. Without `dsn`, nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    beforeSend: removePersonalData,
    // Native crashes bypass `beforeSend`, so the native SDKs must not collect these at all.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableMemoryIntrospection: false,
    enableAutoSessionTracking: false,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
