import { execFile } from "node:child_process";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { startServerProcess } from "../dev/server-process.ts";
import { createApiClient } from "./api-client.ts";

/** Runs a server entry point until the test ends. */
export async function startTestServer(entryPath: string, variables: Record<string, string>) {
  const { url, stopProcess } = await startServerProcess(entryPath, variables);
  onTestFinished(async () => {
    await stopProcess();
  });
  return { url, stopProcess, ...createApiClient((path, init) => fetch(url + path, init)) };
}

/** Runs a script of this package to completion with only the given environment variables. */
export function runScript(args: string[], variables: Record<string, string>) {
  const options = { cwd: join(import.meta.dirname, ".."), env: variables };
  return new Promise((resolve) => {
    execFile(process.execPath, args, options, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}
