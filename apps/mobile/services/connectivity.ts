import type { Connectivity } from "@dabba/app/services/connectivity";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

/** `isConnected` is null while the state is unknown, which counts as online. */
function isOnlineState({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS, only to set `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which can be stale after the app was in the background.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),

    addReconnectListener(listener) {
      let wasOnline = true;
      return NetInfo.addEventListener((state) => {
        const hasReconnected = !wasOnline && isOnlineState(state);
        wasOnline = isOnlineState(state);
        if (hasReconnected) listener();
      });
    },
  };
}
