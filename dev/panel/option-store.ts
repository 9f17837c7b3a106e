import { create } from "zustand";
import { type DeveloperOptions, parseOptions } from "./options";

const STORAGE_KEY = "dabba-developer-options";

export const useDeveloperOptions = create<DeveloperOptions>(() => parseOptions({}));

export function updateOptions(changes: Record<string, unknown>): void {
  useDeveloperOptions.setState((options) => parseOptions({ ...options, ...changes }));
}

/** Restores the options from `storage` and writes each later change to it. */
export function persistOptions(storage: Storage): void {
  updateOptions(JSON.parse(storage.getItem(STORAGE_KEY) ?? "{}"));
  useDeveloperOptions.subscribe((options) => storage.setItem(STORAGE_KEY, JSON.stringify(options)));
}
