import { sql } from "kysely";

import type { Database } from "../database/schema";
import type { Reservation } from "./assertWithinQuotas";

export async function saveReservation(
  transaction: Database,
  instanceId: string,
  reservation: Reservation,
): Promise<void> {
  await transaction
    .insertInto("pending_files")
    .values({
      file_name: reservation.fileName,
      instance_id: instanceId,
      key_hash: reservation.backupId?.keyHash,
      reserved_bytes: reservation.sizeBytes,
    })
    .onConflict((conflict) =>
      conflict.column("file_name").doUpdateSet({ reserved_bytes: reservation.sizeBytes }),
    )
    .execute();
}

/** Call it in the transaction that stores the reference to `fileName`. */
export async function commitFile(transaction: Database, fileName: string): Promise<void> {
  await transaction
    .deleteFrom("pending_files")
    .where("file_name", "=", fileName)
    .where("instance_id", "is not", null)
    .returning("file_name")
    .executeTakeFirstOrThrow();
}

/** Call it in the transaction that removes the reference to `fileName`. */
export async function scheduleFileDeletion(transaction: Database, fileName: string): Promise<void> {
  await transaction
    .insertInto("pending_files")
    .values({ file_name: fileName, reserved_bytes: 0 })
    .execute();
}

/** Makes `commitFile` fail for `fileName`. Returns false if the file is not pending. */
export async function markFileForDeletion(database: Database, fileName: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("pending_files")
    .set({ instance_id: null })
    .where("file_name", "=", fileName)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function deletePendingFileRow(database: Database, fileName: string): Promise<void> {
  await database.deleteFrom("pending_files").where("file_name", "=", fileName).execute();
}

/** Lists the pending files except those that another running instance is receiving. */
export async function listRemovableFileNames(
  database: Database,
  instanceId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom("pending_files")
    .select("file_name")
    .where(
      sql<boolean>`instance_id is null or instance_id = ${instanceId} or pg_try_advisory_xact_lock_shared(instance_id)`,
    )
    .execute();
  return rows.map((row) => row.file_name);
}
