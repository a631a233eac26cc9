import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";

import type { SecureStore } from "../secureStore";

/** Readable while the phone is locked, since an upload can outlast the screen. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecureStore(): SecureStore {
  return {
    getItem: (name) => getItemAsync(name, OPTIONS),
    setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  };
}
