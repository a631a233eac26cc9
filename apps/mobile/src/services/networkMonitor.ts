/** Connectivity is a hint, and its events repeat. The result of a request decides. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
