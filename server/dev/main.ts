import { cors } from "hono/cors";
import { parseEnv } from "../src/env.ts";
import { runMain } from "../src/run-main.ts";
import { startServer } from "../src/server.ts";
import { DEV_DATABASE_URL, prepareDatabase } from "./database.ts";
import { fakeVerifier } from "./fake-verifier.ts";

await runMain(async () => {
  const env = parseEnv({ ...process.env, DATABASE_URL: DEV_DATABASE_URL });
  await prepareDatabase(env.DATABASE_URL);
  await startServer({
    env,
    verifiers: { apple: fakeVerifier, google: fakeVerifier },
    // The browser preview is served from another origin. With no `allowHeaders`, the preflight
    // allows every requested header, including Idempotency-Key.
    middleware: cors({ exposeHeaders: ["Retry-After"] }),
  });
});
