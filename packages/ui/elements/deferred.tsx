import { type PropsWithChildren, type ReactNode, useDeferredValue } from "react";

/**
 * Mounts `children` in a background render that follows the first one, so that content below the
 * fold does not delay a screen's first paint.
 */
export function Deferred({ fallback, children }: PropsWithChildren<{ fallback?: ReactNode }>) {
  return useDeferredValue(true, false) ? children : fallback;
}
