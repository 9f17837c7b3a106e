import type { Connectivity } from "@dabba/app/services/connectivity";
import { createEmitter } from "./emitter";

export interface FakeConnectivity extends Connectivity {
  /** Changing it from false to true notifies the reconnect listeners. */
  isConnected: boolean;
}

export function createFakeConnectivity(): FakeConnectivity {
  const reconnectEmitter = createEmitter();
  let isConnected = true;

  return {
    get isConnected() {
      return isConnected;
    },
    set isConnected(value) {
      const hasReconnected = value && !isConnected;
      isConnected = value;
      if (hasReconnected) reconnectEmitter.emitEvent();
    },
    isOnline: async () => isConnected,
    addReconnectListener: reconnectEmitter.addListener,
  };
}
