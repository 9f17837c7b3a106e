/** The listener list of a fake that reports events. */
export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event: Event) {
      for (const listener of listeners) listener(event);
    },
  };
}
