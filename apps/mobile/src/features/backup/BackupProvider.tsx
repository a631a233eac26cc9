import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";
import { useStore } from "zustand";

import { useServices } from "../../services/ServicesContext";
import { useStorage } from "../../storage";
import { useUploadQueue } from "../uploadQueue/UploadQueueProvider";
import { createBackupManager, type BackupManager } from "./backupManager";
import type { BackupRecords } from "./backupRecords";

const BackupContext = createContext<BackupManager | null>(null);

export function BackupProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const storage = useStorage();
  const queue = useUploadQueue();
  const [manager] = useState(() => createBackupManager(services, storage, queue));

  useEffect(() => manager.start(), [manager]);

  return <BackupContext value={manager}>{children}</BackupContext>;
}

export function useBackupManager(): BackupManager {
  const manager = useContext(BackupContext);
  if (manager === null) throw new Error("useBackupManager requires a BackupProvider");
  return manager;
}

/** `query` must return a primitive or a record. */
export function useBackupRecords<Result>(query: (records: BackupRecords) => Result): Result {
  const { records } = useBackupManager();
  return useSyncExternalStore(records.subscribe, () => query(records));
}

export function useDeviceKey(): string | null {
  return useStore(useBackupManager().keyStore, ({ deviceKey }) => deviceKey);
}
