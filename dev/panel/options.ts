/** The key that opens and closes the panel in a narrow browser window. */
export const PANEL_SHORTCUT_KEY = "F2";

const PERMISSION_VALUES = ["granted", "denied"] as const;

/** The first value of each option is its default. */
export const OPTION_VALUES = {
  network: ["online", "offline"],
  server: ["success", "client-error", "server-error"],
  store: ["success", "cancelled", "error", "pending", "slow", "unavailable"],
  databaseReads: ["normal", "slow", "stalled", "failing"],
  databaseWrites: ["normal", "failing"],
  camera: PERMISSION_VALUES,
  photoLibrary: PERMISSION_VALUES,
  notifications: PERMISSION_VALUES,
  exactAlarm: PERMISSION_VALUES,
} as const;

export type OptionName = keyof typeof OPTION_VALUES;
export type DeveloperOptions = { [Name in OptionName]: (typeof OPTION_VALUES)[Name][number] };

export const OPTION_NAMES = Object.keys(OPTION_VALUES) as OptionName[];
export const PERMISSION_NAMES = ["camera", "photoLibrary", "notifications", "exactAlarm"] as const;

export const OPTION_LABELS: Record<OptionName, string> = {
  network: "Network",
  server: "Server response",
  store: "Store outcome",
  databaseReads: "Database reads",
  databaseWrites: "Database writes",
  camera: "Camera permission",
  photoLibrary: "Photo library permission",
  notifications: "Notification permission",
  exactAlarm: "Exact alarm permission",
};

/** A missing or outdated value falls back to the default. A zod schema would load zod at launch. */
export function parseOptions(values: Record<string, unknown>): DeveloperOptions {
  const entries = Object.entries(OPTION_VALUES).map(
    ([name, choices]) =>
      [name, choices.find((choice) => choice === values[name]) ?? choices[0]] as const,
  );
  return Object.fromEntries(entries) as DeveloperOptions;
}
