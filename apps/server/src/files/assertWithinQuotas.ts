import { sql } from "kysely";

import { ApiError } from "../apiError";
import type { Database } from "../database/schema";
import type { Settings } from "../settings";

export interface BackupId {
  keyHash: string;
  projectId: string;
}

export interface Reservation {
  fileName: string;
  sizeBytes: number;
  /** The backup that the file creates or replaces. Absent for a support snapshot. */
  backupId?: BackupId;
}

type Usage = Record<"keyStoredBytes" | "keyReservedBytes" | "serverBytes", number>;

/** Excludes the reservation itself and the backup that it replaces. */
async function measureUsage(
  transaction: Database,
  { fileName, backupId }: Reservation,
): Promise<Usage> {
  const keyHash = backupId?.keyHash ?? null;
  const projectId = backupId?.projectId ?? null;
  const files = sql<{ key_hash: string | null; size_bytes: number; is_stored: boolean }>`(
    select key_hash, size_bytes, true as is_stored from backups
      where key_hash is distinct from ${keyHash} or project_id is distinct from ${projectId}
    union all select null, snapshot_size_bytes, true from support_requests
    union all select key_hash, reserved_bytes, false from pending_files where file_name <> ${fileName}
  )`;
  const sumBytes = (condition = sql`true`) =>
    sql<number>`coalesce(sum(size_bytes) filter (where ${condition}), 0)::float8`;
  return transaction
    .selectFrom(files.as("files"))
    .select([
      sumBytes(sql`key_hash = ${keyHash} and is_stored`).as("keyStoredBytes"),
      sumBytes(sql`key_hash = ${keyHash} and not is_stored`).as("keyReservedBytes"),
      sumBytes().as("serverBytes"),
    ])
    .executeTakeFirstOrThrow();
}

/** `transaction` must hold the "storage" lock, or two uploads could claim the same free space. */
export async function assertWithinQuotas(
  transaction: Database,
  reservation: Reservation,
  { keyQuotaBytes, serverQuotaBytes }: Settings,
): Promise<void> {
  const { sizeBytes, backupId } = reservation;
  const { keyStoredBytes, keyReservedBytes, serverBytes } = await measureUsage(
    transaction,
    reservation,
  );
  if (backupId && keyStoredBytes + sizeBytes > keyQuotaBytes) {
    throw new ApiError(
      "keyQuotaExceeded",
      `The key's quota is ${keyQuotaBytes} bytes: ${keyStoredBytes} are stored and the backup needs ${sizeBytes}`,
    );
  }
  // The other uploads may yet fail, so this refusal is temporary.
  if (backupId && keyStoredBytes + keyReservedBytes + sizeBytes > keyQuotaBytes) {
    throw new ApiError(
      "unavailable",
      "Uploads in progress have reserved the rest of the key's quota",
    );
  }
  if (serverBytes + sizeBytes > serverQuotaBytes) {
    throw new ApiError(
      "serverFull",
      `The server's storage quota cannot hold another ${sizeBytes} bytes`,
    );
  }
}
