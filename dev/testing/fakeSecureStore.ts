import type { SecureStore } from "../../apps/mobile/src/services/secureStore";

export interface FakeSecureStore extends SecureStore {
  items: Map<string, string>;
}

export function createFakeSecureStore(): FakeSecureStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (name) => items.get(name) ?? null,
    setItem: async (name, value) => void items.set(name, value),
  };
}
