import type { SecureStore } from "../../../apps/mobile/src/services/secureStore";

const KEY_PREFIX = "secureStore:";

export function createBrowserSecureStore(): SecureStore {
  return {
    getItem: async (name) => localStorage.getItem(KEY_PREFIX + name),
    setItem: async (name, value) => localStorage.setItem(KEY_PREFIX + name, value),
  };
}
