import { type PropsWithChildren, useDeferredValue } from "react";

/** False in a component's first render, and true from the background render that follows it. */
export function useIsPastFirstRender(): boolean {
  return useDeferredValue(true, false);
}

/** Keeps content below the fold from delaying a screen's first paint. */
export function Deferred({ children }: PropsWithChildren) {
  return useIsPastFirstRender() ? children : null;
}

/** `Deferred` for a list: the first render receives only the first `initialCount` items. */
export function useDeferredItems<Item>(items: Item[], initialCount: number): Item[] {
  return useIsPastFirstRender() ? items : items.slice(0, initialCount);
}
