import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Tests create databases and start processes, which is slow on a busy CI machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
