/** Synchronous, persistent strings. One write is atomic; there are no transactions. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws if the value cannot be stored. */
  setString(key: string, value: string): void;
  /** Does nothing if `key` is missing. */
  removeKey(key: string): void;
  listKeys(): string[];
}
