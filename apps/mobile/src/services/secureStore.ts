/** Secrets that stay on this device: they are in no device backup and do not move to a new phone. */
export interface SecureStore {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
}
