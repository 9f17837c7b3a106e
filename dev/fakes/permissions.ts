import type { PermissionResult } from "@dabba/app/services/notifications";

/** The user's answer to each prompt. The fakes read it on every call, so it can be changed live. */
export type FakePermissions = Record<
  "camera" | "photoLibrary" | "notifications" | "exactAlarm",
  PermissionResult
>;

export function createFakePermissions(): FakePermissions {
  return {
    camera: "granted",
    photoLibrary: "granted",
    notifications: "granted",
    exactAlarm: "granted",
  };
}
