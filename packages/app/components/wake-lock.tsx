import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while it is mounted. */
export function WakeLock() {
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
