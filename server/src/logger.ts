import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

/** One write for many lines. Pino flushes the remainder when the process exits. */
const BUFFERED_STDOUT = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Returns the frames of `error.stack`, which begins with a copy of the message. */
function getStackFrames({ stack = "", message }: Error): string[] {
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  return stack.slice(messageIndex + message.length).match(/(?<=^ {4}at ).+/gm) ?? [];
}

/**
 * Keeps an allowlist of fields. Messages are left out: Drizzle's contain the SQL parameters, and
 * those of Google's client contain the purchase token.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    ...("code" in error && { code: error.code }),
    ...("status" in error && { status: error.status }),
    ...("httpStatusCode" in error && { status: error.httpStatusCode }),
    stack: getStackFrames(error),
    ...(error.cause !== undefined && { cause: serializeError(error.cause) }),
  };
}

/** Creates a JSON logger. Log an error under the key `err`, with a constant message. */
export function createLogger(
  level: LevelWithSilent,
  destination: DestinationStream = pino.destination(BUFFERED_STDOUT),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
