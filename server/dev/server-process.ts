import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { z } from "zod";

const listeningEntrySchema = z.object({ address: z.object({ port: z.number() }) });

/**
 * Runs `entryPath`, relative to the package, on a free loopback port with only the given
 * environment variables. Resolves when the process logs its address.
 */
export async function startServerProcess(entryPath: string, variables: Record<string, string>) {
  const child = spawn(process.execPath, [join(import.meta.dirname, "..", entryPath)], {
    env: { HOST: "127.0.0.1", PORT: "0", ...variables },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "exit").then(() => child.exitCode);

  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    port = listeningEntrySchema.safeParse(JSON.parse(line)).data?.address.port;
    if (port) break;
  }
  if (!port) throw new Error(`${entryPath} exited with code ${await exitCode} before listening`);
  // An unread pipe would fill up and block the server's log writes.
  child.stdout.removeAllListeners("data").resume();

  /** Sends SIGTERM once and resolves with the exit code. */
  function stopProcess() {
    if (!child.killed) child.kill("SIGTERM");
    return exitCode;
  }

  return {
    url: `http://127.0.0.1:${port}`,
    stopProcess,
    async [Symbol.asyncDispose]() {
      await stopProcess();
    },
  };
}
