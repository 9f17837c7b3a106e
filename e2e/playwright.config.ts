import { defineConfig } from "@playwright/test";
import { findChromium, PHONE_VIEWPORT } from "./support/browser";

const STATIC_PREVIEW_URL = "http://localhost:4173";
const { PREVIEW_URL, DATABASE_URL, CI } = process.env;

const databaseUrl = new URL(DATABASE_URL || "postgres://postgres:postgres@localhost:5432");
databaseUrl.pathname = "dabba_e2e";

const apiServer = {
  command: "npm run dev --prefix ../server",
  url: "http://localhost:4100/health",
  env: { PORT: "4100", DATABASE_URL: databaseUrl.href },
  reuseExistingServer: !CI,
};

const staticPreviewServer = {
  command:
    "npx serve --single --no-clipboard --no-compression --listen tcp://localhost:4173 ../apps/mobile/dist/preview",
  url: STATIC_PREVIEW_URL,
  env: { NO_UPDATE_CHECK: "1" },
  reuseExistingServer: !CI,
};

export default defineConfig({
  outputDir: "output",
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  workers: PREVIEW_URL ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL || STATIC_PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testMatch: "flows/*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.spec.ts" },
    {
      name: "bench",
      testMatch: "bench/bench.spec.ts",
      workers: 1,
      timeout: 600_000,
      use: {
        hasTouch: true,
        screenshot: "off",
        contextOptions: { reducedMotion: "no-preference" },
      },
    },
  ],
  webServer: PREVIEW_URL ? [apiServer] : [apiServer, staticPreviewServer],
});
