import { onTestFinished } from "vitest";
import { fakeVerifier } from "../dev/fake-verifier.ts";
import { createApp } from "../src/app.ts";
import { createDatabasePool } from "../src/db/client.ts";
import { parseEnv } from "../src/env.ts";
import { createLogger } from "../src/logger.ts";
import type { PurchaseVerifiers } from "../src/stores/types.ts";
import { createApiClient } from "./api-client.ts";

interface TestAppOptions {
  variables?: Record<string, string>;
  verifiers?: PurchaseVerifiers;
}

/** Builds the app for one test. The header Test-Peer-Address replaces the socket's address. */
export function createTestApp(databaseUrl: string, options: TestAppOptions = {}) {
  const { variables, verifiers = { apple: fakeVerifier, google: fakeVerifier } } = options;
  const env = parseEnv({ DATABASE_URL: databaseUrl, ...variables });
  const logLines: string[] = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  const database = createDatabasePool(env.DATABASE_URL, env.DATABASE_TIMEOUT_MS, logger);
  onTestFinished(() => database.$client.end());

  const app = createApp({
    env,
    database,
    verifiers,
    logger,
    getPeerAddress: (context) => context.req.header("Test-Peer-Address") ?? "127.0.0.1",
  });
  return { app, logLines, ...createApiClient(async (path, init) => app.request(path, init)) };
}
