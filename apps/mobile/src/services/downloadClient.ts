import type { ServerResponse } from "./uploader";

export interface BackupDownload {
  projectId: string;
  backupKey: string;
  /** Relative to the document directory. */
  targetPath: string;
}

/** Rejects if no response arrives, or when `signal` aborts. */
export interface DownloadClient {
  /** Resolves on any status: 304 if `entityTag` is that of the server's catalogue. */
  fetchCatalogue(
    entityTag: string | null,
    signal: AbortSignal,
  ): Promise<ServerResponse & { entityTag: string | null }>;
  /** Resolves on any status. */
  listBackups(backupKey: string, signal: AbortSignal): Promise<ServerResponse>;
  /** Also rejects on a status that is not a success. */
  downloadBackup(download: BackupDownload, signal: AbortSignal): Promise<void>;
  /** Resolves on any status. */
  deleteBackup(projectId: string, backupKey: string, signal: AbortSignal): Promise<ServerResponse>;
}
