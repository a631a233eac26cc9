import { createContext, useContext, useEffect, useState, type ReactNode } from "react";

import { useServices } from "../services/ServicesContext";
import { openStorage } from "./openStorage";
import type { Storage } from "./storageTypes";

const StorageContext = createContext<Storage | null>(null);

type OpenState =
  | { status: "opening" }
  | { status: "open"; storage: Storage }
  | { status: "failed"; error: unknown };

/**
 * Renders nothing until start-up recovery has finished. If storage cannot be read at all, the error
 * goes to the nearest error boundary.
 */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const { fileSystem, keyValueStore } = useServices();
  const [state, setState] = useState<OpenState>({ status: "opening" });

  useEffect(() => {
    openStorage({ fileSystem, keyValueStore }).then(
      (storage) => setState({ status: "open", storage }),
      (error: unknown) => setState({ status: "failed", error }),
    );
  }, [fileSystem, keyValueStore]);

  if (state.status === "failed") throw state.error;
  if (state.status === "opening") return null;
  return <StorageContext value={state.storage}>{children}</StorageContext>;
}

export function useStorage(): Storage {
  const storage = useContext(StorageContext);
  if (storage === null) throw new Error("useStorage requires a StorageProvider");
  return storage;
}
