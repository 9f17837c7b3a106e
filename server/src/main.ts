import { parseEnv } from "./env.ts";
import { runMain } from "./run-main.ts";
import { startServer } from "./server.ts";
import { loadVerifiers } from "./stores/load-verifiers.ts";

await runMain(async () => {
  const env = parseEnv(process.env);
  await startServer({ env, verifiers: loadVerifiers(env) });
});
