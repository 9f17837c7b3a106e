import { DrizzleQueryError } from "drizzle-orm";

function getErrorMessage(error: unknown): string {
  // Drizzle's own message is the SQL text and its parameters; the cause has the reason.
  if (error instanceof DrizzleQueryError) return getErrorMessage(error.cause);
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}
