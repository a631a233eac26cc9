import type { Generated, Kysely } from "kysely";

interface BackupTable {
  /** The SHA-256 of the backup key, in hexadecimal. */
  key_hash: string;
  project_id: string;
  title: string;
  file_name: string;
  size_bytes: number;
  updated_at: Date;
}

export interface SupportRequestTable {
  id: Generated<string>;
  idempotency_key: string | null;
  message: string;
  project_id: string | null;
  reply_to: string | null;
  snapshot_file_name: string | null;
  snapshot_size_bytes: number | null;
  created_at: Generated<Date>;
  mail_attempt_count: Generated<number>;
  next_mail_attempt_at: Generated<Date>;
  mailed_at: Date | null;
}

/** A file that no backup or support request refers to: it is being uploaded or deleted. */
interface PendingFileTable {
  file_name: string;
  /** The instance that is receiving the file, or null once the file is marked for deletion. */
  instance_id: string | null;
  key_hash: string | null;
  reserved_bytes: number;
}

interface CatalogueTable {
  id: Generated<number>;
  version: string;
  etag: string;
  json: string;
}

export type Database = Kysely<{
  backups: BackupTable;
  support_requests: SupportRequestTable;
  pending_files: PendingFileTable;
  catalogues: CatalogueTable;
}>;
