import type { DeviceServices, Services } from "@dabba/app/services/services";
import { openSqlite } from "@dabba/mobile/services/sqlite";
import Constants from "expo-constants";
import { createFakeConnectivity } from "../fakes/connectivity";
import { createDevApi } from "../fakes/dev-api";
import type { FakePermissions } from "../fakes/permissions";
import { createFakeStoreClient, type FakeStoreClient } from "../fakes/store-client";
import { injectDatabaseFaults, isInjectedFault } from "./database-faults";
import { useDeveloperOptions } from "./option-store";
import { type DeveloperOptions, PERMISSION_NAMES } from "./options";

const DEV_SERVER_PORT = 4100;

interface DevDeviceServices extends DeviceServices {
  /** Absent on a phone, where the operating system asks. */
  permissions?: FakePermissions;
}

export interface DevServices extends Services, DevDeviceServices {
  storeClient: FakeStoreClient;
}

/** The dev server runs on the machine that serves the bundle. */
function getDevServerUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** Completes `deviceServices` with fakes that follow the developer options. */
export function createDevServices(deviceServices: DevDeviceServices): DevServices {
  const { permissions } = deviceServices;
  const connectivity = createFakeConnectivity();
  const storeClient = createFakeStoreClient();
  const api = createDevApi(getDevServerUrl(), connectivity);

  function applyOptions(options: DeveloperOptions) {
    api.outcome = options.server;
    storeClient.outcome = options.store;
    connectivity.isConnected = options.network === "online";
    if (permissions) for (const name of PERMISSION_NAMES) permissions[name] = options[name];
  }
  applyOptions(useDeveloperOptions.getState());
  useDeveloperOptions.subscribe(applyOptions);

  return {
    ...deviceServices,
    connectivity,
    storeClient,
    api,
    openSqlite: async () => injectDatabaseFaults(await openSqlite()),
    crashReporter: {
      captureError(error) {
        // LogBox would cover the error state that the fault was injected to show.
        if (!isInjectedFault(error)) console.error(error);
      },
    },
  };
}
