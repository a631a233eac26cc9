import type { KeyValueStore } from "../../apps/mobile/src/services/keyValueStore";
import { createWriteFaults, type WriteFaults } from "./writeFaults";

export interface FakeKeyValueStore extends KeyValueStore {
  faults: WriteFaults;
}

export function createFakeKeyValueStore(faults = createWriteFaults()): FakeKeyValueStore {
  const values = new Map<string, string>();
  return {
    faults,
    getString: (key) => values.get(key),
    setString(key, value) {
      faults.checkWrite(key);
      values.set(key, value);
    },
    removeKey(key) {
      faults.checkWrite(key);
      values.delete(key);
    },
    listKeys: () => [...values.keys()],
  };
}
