import { applyMigrations } from "../db/migrate.ts";
import { parseEnv } from "../env.ts";
import { runMain } from "../run-main.ts";

await runMain(async () => {
  await applyMigrations(parseEnv(process.env).DATABASE_URL);
  console.log("The database schema is up to date.");
});
