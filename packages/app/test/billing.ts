import { createBilling } from "@dabba/app/services/billing/billing";
import { createFakeApi } from "@dabba/dev/fakes/api";
import { createFakeConnectivity } from "@dabba/dev/fakes/connectivity";
import { createFakeStoreClient } from "@dabba/dev/fakes/store-client";
import { createTestDatabase } from "./database";

/** The real `Billing` on a fresh install, with the fakes that it uses. */
export async function createTestBilling() {
  const connectivity = createFakeConnectivity();
  const dependencies = {
    database: await createTestDatabase(),
    connectivity,
    api: createFakeApi(connectivity),
    storeClient: createFakeStoreClient(),
    crashReporter: { captureError: jest.fn() },
    onEntitlementChange: jest.fn(),
  };
  return {
    ...dependencies,
    billing: createBilling(dependencies),
    /** Returns the `Billing` of the next launch: the same database, and no in-memory state. */
    relaunchBilling: () => createBilling(dependencies),
  };
}

/** Delays each call of `target[methodName]`. Use with fake timers. */
export function delayMethod(target, methodName, delayMs) {
  const method = target[methodName];
  target[methodName] = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return method(...args);
  };
}
