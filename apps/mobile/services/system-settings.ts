import type { SystemSettings } from "@dabba/app/services/system-settings";
import { openSettings } from "expo-linking";

export function createSystemSettings(): SystemSettings {
  return { open: openSettings };
}
