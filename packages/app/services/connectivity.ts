export interface Connectivity {
  /** False only when the device is known to have no network. */
  isOnline(): Promise<boolean>;
  /** Reports each change from offline to online. Returns the function that unsubscribes. */
  addReconnectListener(listener: () => void): () => void;
}
