import { registerApp } from "@dabba/mobile/register-app";
import { openSqlite } from "@dabba/mobile/services/sqlite";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createFakeConnectivity } from "./fakes/connectivity";
import { createConsoleCrashReporter } from "./fakes/crash-reporter";
import { createDevApi } from "./fakes/dev-api";
import { createFakeStoreClient } from "./fakes/store-client";
import { createBrowserDeviceServices } from "./fakes/browser/device-services";
import { createDeviceServices } from "@dabba/mobile/services/device-services";
import type { DeviceServices } from "@dabba/app/services/services";

const DEV_SERVER_PORT = 4100;

/** The dev server runs on the machine that serves the bundle. */
function getDevServerUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

function startApp(deviceServices: DeviceServices) {
  const connectivity = createFakeConnectivity();
  registerApp({
    ...deviceServices,
    openSqlite,
    connectivity,
    storeClient: createFakeStoreClient(),
    crashReporter: createConsoleCrashReporter(),
    api: createDevApi(getDevServerUrl(), connectivity),
  });
}

if (Platform.OS === "web") void createBrowserDeviceServices().then(startApp);
else startApp(createDeviceServices());
