import type { SystemSettings } from "@dabba/app/services/system-settings";

interface FakeSystemSettings extends SystemSettings {
  openCount: number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const systemSettings: FakeSystemSettings = {
    openCount: 0,
    async open() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}
