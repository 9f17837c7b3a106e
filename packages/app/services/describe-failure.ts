const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return STORAGE_FULL_PATTERN.test(error.message) || isStorageFull(error.cause);
}

/**
 * Returns the cause and remedy of a failed read or write, for display. `error.message` is never
 * shown, because Drizzle's contains the statement and its parameters.
 */
export function describeFailure(error: unknown): string {
  return isStorageFull(error)
    ? "Your phone is out of storage. Free some space, then try again."
    : "Something went wrong on this phone. Nothing is lost, so please try again.";
}
