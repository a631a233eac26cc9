import type { NetworkMonitor } from "../../apps/mobile/src/services/networkMonitor";

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    isConnected: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
  };
}
