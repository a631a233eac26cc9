/** What end-to-end tests reach as `window.kerfStorage`. */
export interface StorageControls {
  listKeys(): string[];
  listFilePaths(): string[];
  /** While true, every write to a key or a file throws. A reload resets it. */
  shouldFailWrites: boolean;
}

declare global {
  interface Window {
    kerfStorage: StorageControls;
  }
}

/** Each store replaces its own listing function when it is created. */
export const storageControls: StorageControls = {
  listKeys: () => [],
  listFilePaths: () => [],
  shouldFailWrites: false,
};

window.kerfStorage = storageControls;

export function checkWriteAllowed(target: string): void {
  if (storageControls.shouldFailWrites) throw new Error(`Injected failure of write to ${target}`);
}
