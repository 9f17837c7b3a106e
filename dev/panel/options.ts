import { z } from "zod";

/** The key that opens and closes the panel in a narrow browser window. */
export const PANEL_SHORTCUT_KEY = "F2";

const permissionSchema = z.enum(["granted", "denied"]).catch("granted");

/** A missing or outdated stored value falls back to the default. */
export const developerOptionsSchema = z.object({
  network: z.enum(["online", "offline"]).catch("online"),
  server: z.enum(["success", "client-error", "server-error"]).catch("success"),
  store: z
    .enum(["success", "cancelled", "error", "pending", "slow", "unavailable"])
    .catch("success"),
  databaseReads: z.enum(["normal", "slow", "stalled", "failing"]).catch("normal"),
  databaseWrites: z.enum(["normal", "failing"]).catch("normal"),
  camera: permissionSchema,
  photoLibrary: permissionSchema,
  notifications: permissionSchema,
  exactAlarm: permissionSchema,
});

export type DeveloperOptions = z.infer<typeof developerOptionsSchema>;
export type OptionName = keyof DeveloperOptions;

export const OPTION_NAMES = developerOptionsSchema.keyof().options;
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
