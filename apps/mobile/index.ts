import { createApiClient } from "@dabba/app/api/client";
import { registerApp } from "./register-app";
import { createConnectivity } from "./services/connectivity";
import { createCrashReporter } from "./services/crash-reporter";
import { createDeviceServices } from "./services/device-services";
import { openSqlite } from "./services/sqlite";
import { createStoreClient } from "./services/store-client";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("The production entry requires EXPO_PUBLIC_API_URL");

registerApp({
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  ...createDeviceServices(),
  openSqlite,
  storeClient: createStoreClient(),
  connectivity: createConnectivity(),
  api: createApiClient(apiUrl),
});
