import { createContext, useContext, useEffect, useState, type ReactNode } from "react";

import type { Services } from "../services/services";
import { useServices } from "../services/ServicesContext";
import { openStorage } from "./openStorage";
import type { Storage } from "./storageTypes";

const StorageContext = createContext<Storage | null>(null);

type OpenState =
  | { status: "opening" }
  | { status: "open"; storage: Storage }
  | { status: "failed"; error: unknown };

const openingsByServices = new WeakMap<Services, Promise<Storage>>();

/**
 * Android mounts the app again when it recreates the activity, while the earlier mount's writes
 * continue. A second start-up recovery would delete their files.
 */
function openStorageOnce(services: Services): Promise<Storage> {
  const opening = openingsByServices.get(services) ?? openStorage(services);
  openingsByServices.set(services, opening);
  opening.catch(() => openingsByServices.delete(services));
  return opening;
}

/**
 * Renders nothing until start-up recovery has finished. If storage cannot be read at all, the error
 * goes to the nearest error boundary.
 */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [state, setState] = useState<OpenState>({ status: "opening" });

  useEffect(() => {
    openStorageOnce(services).then(
      (storage) => setState({ status: "open", storage }),
      (error: unknown) => setState({ status: "failed", error }),
    );
  }, [services]);

  if (state.status === "failed") throw state.error;
  if (state.status === "opening") return null;
  return <StorageContext value={state.storage}>{children}</StorageContext>;
}

export function useStorage(): Storage {
  const storage = useContext(StorageContext);
  if (storage === null) throw new Error("useStorage requires a StorageProvider");
  return storage;
}
