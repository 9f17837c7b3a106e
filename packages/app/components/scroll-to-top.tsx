import { useScrollToTop } from "expo-router";

/**
 * Scrolls a tab's content to its top when the selected tab is pressed. It is a component because
 * the hook re-renders its caller on every change of tab.
 */
export function ScrollToTop({ scrollRef }: { scrollRef: Parameters<typeof useScrollToTop>[0] }) {
  useScrollToTop(scrollRef);
  return null;
}
