export { CrashBoundary as ErrorBoundary } from "@dabba/app/navigation/crash-boundary";
export { RootStack as default } from "@dabba/app/navigation/root-stack";

/** Puts the tabs beneath a screen that a link or a notification opens. */
export const unstable_settings = { anchor: "(tabs)" };
