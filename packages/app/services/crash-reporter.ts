export interface CrashReporter {
  /** Reports an error that the app caught and did not expect. Never throws. */
  captureError(error: unknown): void;
}
