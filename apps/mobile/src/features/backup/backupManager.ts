import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "../../services/services";
import { createKeyedQueue, type Project, type Storage } from "../../storage";
import { getJobKey, type UploadQueue } from "../uploadQueue/uploadQueue";
import { createBackupKey, hashBackupKey } from "./backupKey";
import { createBackupRecords, INITIAL_RECORD_FIELDS, type BackupRecords } from "./backupRecords";
import { deleteRemoteBackup } from "./backupRequests";
import { createBackupUploadHandler } from "./backupUploadHandler";

/** How long editing must pause before a project is uploaded. */
const DEBOUNCE_DELAY_MS = 10_000;
const SECURE_STORE_ITEM_NAME = "backupKey";

export interface BackupManager {
  records: BackupRecords;
  /** `deviceKey` is null until it is loaded, and on a phone that has never backed up. */
  keyStore: StoreApi<{ deviceKey: string | null }>;
  /** Rejects, and leaves backup off, if the key or the preference cannot be stored. */
  enable(): Promise<void>;
  disable(): void;
  backUpProject(projectId: string): void;
  /** Queues every project that is neither backed up nor being sent. */
  backUpRemainingProjects(): void;
  /** Rejects with a `BackupRequestError`. */
  deleteBackup(projectId: string, backupKey: string): Promise<void>;
  /** Follows the projects until the returned function is called. */
  start(): () => void;
}

export function createBackupManager(
  services: Services,
  storage: Storage,
  queue: UploadQueue,
): BackupManager {
  const records = createBackupRecords(services.keyValueStore);
  const keyStore = createStore<{ deviceKey: string | null }>(() => ({ deviceKey: null }));
  const enqueueKeyTask = createKeyedQueue();
  const handler = createBackupUploadHandler({ services, storage, records, loadBackupKey });
  const isEnabled = () => storage.getPreference("isBackupEnabled");

  /** Creates the key on first use. Calls are serialised, so that only one is ever created. */
  function loadBackupKey(): Promise<string> {
    return enqueueKeyTask(SECURE_STORE_ITEM_NAME, async () => {
      const storedKey =
        keyStore.getState().deviceKey ??
        (await services.secureStore.getItem(SECURE_STORE_ITEM_NAME));
      const deviceKey = storedKey ?? createBackupKey();
      if (storedKey === null) await services.secureStore.setItem(SECURE_STORE_ITEM_NAME, deviceKey);
      keyStore.setState({ deviceKey });
      return deviceKey;
    });
  }

  function backUpProject(projectId: string, delayMs = 0): void {
    handler.supersedeAttempt(projectId);
    if (records.get(projectId)?.status !== "queued") {
      records.update(projectId, { status: "queued", failure: null });
    }
    queue.enqueue("backup", projectId, delayMs);
  }

  function cancelUpload(projectId: string): void {
    handler.supersedeAttempt(projectId);
    queue.cancel("backup", projectId);
  }

  function backUpRemainingProjects(): void {
    for (const { id } of storage.getProjectList().projects) {
      const status = records.get(id)?.status;
      if (status !== "ok" && status !== "uploading") backUpProject(id);
    }
  }

  function handleProjectWrite(projectId: string): void {
    if (storage.getProject(projectId).status === "missing") {
      records.remove(projectId);
      cancelUpload(projectId);
    } else if (isEnabled()) {
      backUpProject(projectId, DEBOUNCE_DELAY_MS);
    } else if (records.get(projectId)?.status === "ok") {
      records.update(projectId, { status: "idle" });
    }
  }

  function isUploadDue({ id, updatedAt }: Project): boolean {
    // An existing job keeps its retry schedule.
    if (queue.store.getState().jobs.has(getJobKey("backup", id))) return false;
    const record = records.get(id);
    return record?.projectUpdatedAt !== updatedAt || record.status === "queued";
  }

  /** Catches up with what no listener saw: a stop during a write or an upload, or a new key. */
  async function reconcileRecords(): Promise<void> {
    const keyHash = hashBackupKey(await loadBackupKey());
    for (const record of records.listAll()) {
      if (storage.getProject(record.projectId).status === "missing") {
        records.remove(record.projectId);
      } else if (record.keyHash !== null && record.keyHash !== keyHash) {
        const status = ["ok", "failed"].includes(record.status) ? "idle" : record.status;
        records.update(record.projectId, { ...INITIAL_RECORD_FIELDS, status });
      }
    }
    if (!isEnabled()) return;
    for (const project of storage.getProjectList().projects) {
      if (isUploadDue(project)) backUpProject(project.id);
    }
  }

  async function restoreState(): Promise<void> {
    for (const { projectId, status } of records.listAll()) {
      if (status === "uploading") records.update(projectId, { status: "queued" });
    }
    const hasKey = (await services.secureStore.getItem(SECURE_STORE_ITEM_NAME)) !== null;
    if (!hasKey && isEnabled()) storage.setPreference("isRecoveryCodeUnseen", true);
    if (hasKey || isEnabled()) await reconcileRecords();
  }

  return {
    records,
    keyStore,
    backUpProject: (projectId) => backUpProject(projectId),
    backUpRemainingProjects,
    async enable() {
      await loadBackupKey();
      storage.setPreference("isBackupEnabled", true);
      await reconcileRecords();
      backUpRemainingProjects();
    },
    disable() {
      storage.setPreference("isBackupEnabled", false);
      for (const { projectId, status } of records.listAll()) {
        if (status !== "queued" && status !== "uploading") continue;
        records.update(projectId, { status: "idle" });
        cancelUpload(projectId);
      }
    },
    async deleteBackup(projectId, backupKey) {
      // A waiting upload would bring the backup back.
      const isDeviceKey = backupKey === keyStore.getState().deviceKey;
      if (isDeviceKey && queue.store.getState().jobs.has(getJobKey("backup", projectId))) {
        records.update(projectId, { status: "idle" });
        cancelUpload(projectId);
      }
      await deleteRemoteBackup(services, projectId, backupKey);
      const record = records.get(projectId);
      if (record === undefined || !isDeviceKey) return;
      const status = record.status === "ok" ? "idle" : record.status;
      records.update(projectId, { status, lastUploadedAt: null });
    },
    start() {
      restoreState().catch((error: unknown) => {
        console.warn("The backup records were not reconciled with the projects", error);
      });
      const unregisterHandler = queue.registerHandler("backup", handler);
      const unsubscribe = storage.subscribeToProjectWrites((projectId) => {
        // An error here would make the save itself reject. Start-up queues the project instead.
        try {
          handleProjectWrite(projectId);
        } catch (error) {
          console.warn(`The backup job of project ${projectId} was not stored`, error);
        }
      });
      return () => {
        unsubscribe();
        unregisterHandler();
      };
    },
  };
}
