import type { CrashReporter } from "@dabba/app/services/crash-reporter";

export function createConsoleCrashReporter(): CrashReporter {
  return { captureError: (error) => console.error(error) };
}
