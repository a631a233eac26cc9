import { createMMKV } from "react-native-mmkv";

import type { KeyValueStore } from "../keyValueStore";

export function createNativeKeyValueStore(): KeyValueStore {
  // The default strategy discards the whole store on a checksum error.
  const mmkv = createMMKV({ id: "kerf", recoveryStrategy: "recover-on-error" });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
