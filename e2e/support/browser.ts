import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidates = PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}
