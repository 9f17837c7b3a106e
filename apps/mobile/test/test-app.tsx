import { updateSettings } from "@dabba/app/data/settings/repository";
import { AppProvider } from "@dabba/app/provider";
import { createTestDatabase } from "@dabba/app/test/database";
import { createFaultySqlite } from "@dabba/app/test/faulty-sqlite";
import { seedBlend } from "@dabba/app/test/seed";
import { createFakeApi } from "@dabba/dev/fakes/api";
import { createFakeConnectivity } from "@dabba/dev/fakes/connectivity";
import { createFakeDeviceServices } from "@dabba/dev/fakes/device-services";
import { createFakeStoreClient } from "@dabba/dev/fakes/store-client";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

/**
 * One install of the whole app: the real routes and providers on real SQLite and fake services.
 * Seed `database` first, then call `launch`. The guide is done unless `guideDone` is false.
 */
export async function createTestApp({ guideDone = true } = {}) {
  const sqlite = createFaultySqlite();
  const database = await createTestDatabase(sqlite);
  if (guideDone) await updateSettings(database, { guideDone });

  const connectivity = createFakeConnectivity();
  const services = {
    ...createFakeDeviceServices(),
    connectivity,
    openSqlite: async () => sqlite,
    api: createFakeApi(connectivity),
    storeClient: createFakeStoreClient(),
    crashReporter: { captureError: jest.fn() },
  };

  async function launch(initialUrl = "/") {
    await renderRouter("./apps/mobile/app", {
      initialUrl,
      wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
    });
    await advanceTime();
  }

  /** Unmounts the app, and launches it on the same database and services. */
  async function relaunch(initialUrl = "/") {
    await screen.unmount();
    await launch(initialUrl);
  }

  return { database, sqlite, services, launch, relaunch };
}

/** An app with one seeded blend. `openBlend` launches it on that blend's screen. */
export async function createBlendApp(recipe = {}) {
  const app = await createTestApp();
  const blend = await seedBlend(app.database, recipe);
  return { ...app, blend, openBlend: () => app.launch(`/blends/${blend.blendId}`) };
}

/** Advances the fake clock, and renders what the timers and pending promises cause. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
