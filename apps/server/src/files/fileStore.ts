import { randomUUID } from "node:crypto";
import { open, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import type { FastifyBaseLogger } from "fastify";

import { runExclusiveTransaction } from "../database/runExclusiveTransaction";
import type { Database } from "../database/schema";
import type { Settings } from "../settings";
import { assertWithinQuotas, type BackupId, type Reservation } from "./assertWithinQuotas";
import type { InstanceLock } from "./instanceLock";
import {
  deletePendingFileRow,
  listRemovableFileNames,
  markFileForDeletion,
  saveReservation,
} from "./pendingFileRepository";

/** How far an upload of undeclared size may exceed its reservation before the next quota check. */
const RESERVATION_STEP_BYTES = 8_000_000;
const WRITE_BUFFER_BYTES = 512 * 1024;

interface Upload {
  source: Readable;
  /** Zero if the client did not declare it. */
  declaredSizeBytes: number;
  backupId?: BackupId;
  /** Throws if `sizeBytes` exceeds the limit for this kind of file. */
  assertSize(sizeBytes: number): void;
  /** Rejects if the complete file has the wrong format. */
  assertFormat(filePath: string): Promise<void>;
}

export interface ReceivedFile {
  fileName: string;
  sizeBytes: number;
}

export interface FileStore {
  resolveFilePath(fileName: string): string;
  /** Streams to a new pending file. The caller must pass it to `releaseFile`, committed or not. */
  receiveFile(upload: Upload): Promise<ReceivedFile>;
  /** Deletes the file if it is still pending. After a failure, `removeAbandonedFiles` retries. */
  releaseFile(fileName: string): Promise<void>;
  removeAbandonedFiles(): Promise<void>;
}

interface FileStoreDependencies {
  database: Database;
  instanceLock: InstanceLock;
  settings: Settings;
  logger: FastifyBaseLogger;
}

export function createFileStore({
  database,
  instanceLock,
  settings,
  logger,
}: FileStoreDependencies): FileStore {
  const activeFileNames = new Set<string>();

  function resolveFilePath(fileName: string): string {
    return join(settings.storageDirectory, fileName);
  }

  async function reserveSpace(reservation: Reservation): Promise<void> {
    await instanceLock.acquire();
    await runExclusiveTransaction(database, "storage", async (transaction) => {
      await assertWithinQuotas(transaction, reservation, settings);
      await saveReservation(transaction, instanceLock.instanceId, reservation);
    });
  }

  /** Returns the size in bytes, once the file is on disk. */
  async function writeUpload(fileName: string, upload: Upload): Promise<number> {
    let reservedBytes = upload.declaredSizeBytes;
    let sizeBytes = 0;

    async function extendReservation(): Promise<void> {
      await reserveSpace({ fileName, sizeBytes, backupId: upload.backupId });
      reservedBytes = sizeBytes;
    }

    async function* readWithinLimits(): AsyncGenerator<Buffer> {
      // Destroying a request would close its socket before the refusal could be sent.
      for await (const chunk of upload.source.iterator({ destroyOnReturn: false })) {
        sizeBytes += chunk.length;
        upload.assertSize(sizeBytes);
        if (sizeBytes > reservedBytes + RESERVATION_STEP_BYTES) await extendReservation();
        yield chunk;
      }
      if (sizeBytes > reservedBytes) await extendReservation();
    }

    upload.assertSize(reservedBytes);
    await reserveSpace({ fileName, sizeBytes: reservedBytes, backupId: upload.backupId });
    const file = await open(resolveFilePath(fileName), "wx", 0o600);
    await pipeline(
      readWithinLimits,
      file.createWriteStream({ flush: true, highWaterMark: WRITE_BUFFER_BYTES }),
    );
    return sizeBytes;
  }

  async function receiveFile(upload: Upload): Promise<ReceivedFile> {
    const fileName = `${randomUUID()}.${upload.backupId ? "zip" : "png"}`;
    activeFileNames.add(fileName);
    try {
      const sizeBytes = await writeUpload(fileName, upload);
      await upload.assertFormat(resolveFilePath(fileName));
      return { fileName, sizeBytes };
    } catch (error) {
      await releaseFile(fileName);
      throw error;
    }
  }

  async function releaseFile(fileName: string): Promise<void> {
    activeFileNames.delete(fileName);
    try {
      // The database decides, because a commit can succeed although its connection reports an error.
      if (!(await markFileForDeletion(database, fileName))) return;
      await rm(resolveFilePath(fileName), { force: true });
      await deletePendingFileRow(database, fileName);
    } catch (error) {
      logger.warn({ err: error, fileName }, "Deleting a pending file failed");
    }
  }

  async function removeAbandonedFiles(): Promise<void> {
    await instanceLock.acquire();
    for (const fileName of await listRemovableFileNames(database, instanceLock.instanceId)) {
      if (!activeFileNames.has(fileName)) await releaseFile(fileName);
    }
  }

  return { resolveFilePath, receiveFile, releaseFile, removeAbandonedFiles };
}
