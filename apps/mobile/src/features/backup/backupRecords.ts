import { z } from "zod";

import type { KeyValueStore } from "../../services/keyValueStore";
import { createRecordStore } from "../../storage/recordStore";
import { uploadFailureSchema } from "../uploadQueue/uploadJob";

const backupRecordSchema = z.object({
  projectId: z.uuid(),
  status: z.enum(["idle", "queued", "uploading", "ok", "failed"]),
  lastUploadedAt: z.iso.datetime().nullable(),
  /** The SHA-256 of the key of the last attempt that ended as `ok` or `failed`. */
  keyHash: z.string().nullable(),
  /** The project's `updatedAt` at that attempt. */
  projectUpdatedAt: z.iso.datetime().nullable(),
  failure: z.union([uploadFailureSchema, z.enum(["unreadable", "packingFailed"])]).nullable(),
});

export type BackupRecord = z.infer<typeof backupRecordSchema>;
export type BackupStatus = BackupRecord["status"];
export type BackupFailure = NonNullable<BackupRecord["failure"]>;

/** Every operation but `listAll` takes constant time. A record is stable until it changes. */
export interface BackupRecords {
  get(projectId: string): BackupRecord | undefined;
  listAll(): BackupRecord[];
  countAll(): number;
  countByStatus(status: BackupStatus): number;
  findProjectId(status: BackupStatus): string | undefined;
  /** Creates the record if it is missing. */
  update(projectId: string, changes: Partial<BackupRecord>): void;
  remove(projectId: string): void;
  subscribe(listener: () => void): () => void;
}

export const INITIAL_RECORD_FIELDS: Omit<BackupRecord, "projectId"> = {
  status: "idle",
  lastUploadedAt: null,
  keyHash: null,
  projectUpdatedAt: null,
  failure: null,
};

/** A failed write is only logged: start-up finds the stale record and uploads the project again. */
export function createBackupRecords(keyValueStore: KeyValueStore): BackupRecords {
  const store = createRecordStore(keyValueStore, "backup", backupRecordSchema);
  const records = new Map<string, BackupRecord>();
  const idsByStatus: Record<BackupStatus, Set<string>> = {
    idle: new Set(),
    queued: new Set(),
    uploading: new Set(),
    ok: new Set(),
    failed: new Set(),
  };
  const listeners = new Set<() => void>();

  function cacheRecord(projectId: string, record: BackupRecord | null): void {
    const previousRecord = records.get(projectId);
    if (previousRecord) idsByStatus[previousRecord.status].delete(projectId);
    if (record === null) return void records.delete(projectId);
    records.set(projectId, record);
    idsByStatus[record.status].add(projectId);
  }

  function saveRecord(projectId: string, record: BackupRecord | null): void {
    cacheRecord(projectId, record);
    listeners.forEach((listener) => listener());
    try {
      if (record === null) store.remove(projectId);
      else store.write(projectId, record);
    } catch (error) {
      console.warn(`Record ${store.getKey(projectId)} was not stored`, error);
    }
  }

  for (const projectId of store.findIds(keyValueStore.listKeys())) {
    const result = store.read(projectId);
    if (result.status === "ready") cacheRecord(projectId, result.value);
  }

  return {
    get: (projectId) => records.get(projectId),
    listAll: () => [...records.values()],
    countAll: () => records.size,
    countByStatus: (status) => idsByStatus[status].size,
    findProjectId: (status) => idsByStatus[status].values().next().value,
    update(projectId, changes) {
      const record = records.get(projectId) ?? { ...INITIAL_RECORD_FIELDS, projectId };
      saveRecord(projectId, { ...record, ...changes });
    },
    remove(projectId) {
      if (records.has(projectId)) saveRecord(projectId, null);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
