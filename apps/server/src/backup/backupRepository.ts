import type { BackupSummary } from "@kerf/shared";

import { runExclusiveTransaction } from "../database/runExclusiveTransaction";
import type { Database } from "../database/schema";
import type { BackupId } from "../files/assertWithinQuotas";
import type { ReceivedFile } from "../files/fileStore";
import { commitFile, scheduleFileDeletion } from "../files/pendingFileRepository";

export async function listBackups(database: Database, keyHash: string): Promise<BackupSummary[]> {
  const rows = await database
    .selectFrom("backups")
    .select([
      "project_id as projectId",
      "title",
      "updated_at as updatedAt",
      "size_bytes as sizeBytes",
    ])
    .where("key_hash", "=", keyHash)
    .orderBy("updated_at", "desc")
    .execute();
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

/** Locks the row, so that the file cannot be replaced or deleted until `transaction` ends. */
export function findBackupFile(
  transaction: Database,
  { keyHash, projectId }: BackupId,
): Promise<ReceivedFile | undefined> {
  return transaction
    .selectFrom("backups")
    .select(["file_name as fileName", "size_bytes as sizeBytes"])
    .where("key_hash", "=", keyHash)
    .where("project_id", "=", projectId)
    .forShare()
    .executeTakeFirst();
}

async function deleteBackupRow(
  transaction: Database,
  { keyHash, projectId }: BackupId,
): Promise<string | undefined> {
  const row = await transaction
    .deleteFrom("backups")
    .where("key_hash", "=", keyHash)
    .where("project_id", "=", projectId)
    .returning("file_name")
    .executeTakeFirst();
  if (row) await scheduleFileDeletion(transaction, row.file_name);
  return row?.file_name;
}

/** Returns the name of the file that is now pending deletion, if the backup existed. */
export function deleteBackup(database: Database, backupId: BackupId): Promise<string | undefined> {
  return runExclusiveTransaction(database, "storage", (transaction) =>
    deleteBackupRow(transaction, backupId),
  );
}

/** Returns the name of the replaced file, which is now pending deletion, if there was one. */
export function saveBackup(
  database: Database,
  backupId: BackupId,
  title: string,
  file: ReceivedFile,
): Promise<string | undefined> {
  return runExclusiveTransaction(database, "storage", async (transaction) => {
    const replacedFile = await findBackupFile(transaction, backupId);
    const columns = {
      title,
      file_name: file.fileName,
      size_bytes: file.sizeBytes,
      updated_at: new Date(),
    };
    await commitFile(transaction, file.fileName);
    await transaction
      .insertInto("backups")
      .values({ key_hash: backupId.keyHash, project_id: backupId.projectId, ...columns })
      .onConflict((conflict) => conflict.columns(["key_hash", "project_id"]).doUpdateSet(columns))
      .execute();
    if (replacedFile) await scheduleFileDeletion(transaction, replacedFile.fileName);
    return replacedFile?.fileName;
  });
}
