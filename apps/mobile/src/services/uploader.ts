import type { SupportFields } from "@kerf/shared";

export interface ServerResponse {
  status: number;
  body: string;
}

export interface SupportUpload extends SupportFields {
  /** The same for every attempt, so that a lost response stores no duplicate. */
  idempotencyKey: string;
  /** A PNG, relative to the document directory. */
  snapshotPath?: string;
}

export interface BackupUpload {
  projectId: string;
  title: string;
  backupKey: string;
  /** A zip file, relative to the document directory. */
  archivePath: string;
}

/** Resolves on any HTTP status. Rejects if no response arrives, or when `signal` aborts. */
export interface Uploader {
  uploadSupportRequest(upload: SupportUpload, signal: AbortSignal): Promise<ServerResponse>;
  uploadBackup(upload: BackupUpload, signal: AbortSignal): Promise<ServerResponse>;
}
