import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "../networkMonitor";

/** An unknown state counts as connected, so that a request is tried. */
const readIsConnected = (state: NetworkState) => state.isConnected !== false;

export function createNativeNetworkMonitor(): NetworkMonitor {
  return {
    isConnected: async () => readIsConnected(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(readIsConnected(state)));
      return () => subscription.remove();
    },
  };
}
