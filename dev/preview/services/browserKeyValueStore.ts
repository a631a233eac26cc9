import type { KeyValueStore } from "../../../apps/mobile/src/services/keyValueStore";
import { checkWriteAllowed, storageControls } from "./storageControls";

export function createBrowserKeyValueStore(): KeyValueStore {
  const listKeys = () => Object.keys(localStorage).sort();
  storageControls.listKeys = listKeys;

  return {
    listKeys,
    getString: (key) => localStorage.getItem(key) ?? undefined,
    setString(key, value) {
      checkWriteAllowed(key);
      localStorage.setItem(key, value);
    },
    removeKey(key) {
      checkWriteAllowed(key);
      localStorage.removeItem(key);
    },
  };
}
