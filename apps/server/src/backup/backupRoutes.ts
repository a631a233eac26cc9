import { createHash } from "node:crypto";
import { open } from "node:fs/promises";

import { backupKeySchema, MAX_BACKUP_SIZE_BYTES, type BackupList } from "@kerf/shared";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { ApiError, assertNoNulCharacter, parseRequestInput } from "../apiError";
import type { BackupId } from "../files/assertWithinQuotas";
import type { RouteDependencies } from "../http/routeDependencies";
import { assertZipFile } from "./assertZipFile";
import { deleteBackup, findBackupFile, listBackups, saveBackup } from "./backupRepository";

const parametersSchema = z.object({ projectId: z.uuid() });

function readKeyHash(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const backupKey = backupKeySchema.safeParse(token).data;
  if (!backupKey) {
    throw new ApiError(
      "unauthorised",
      "Authorization must be Bearer and 32 Crockford base32 characters",
    );
  }
  return createHash("sha256").update(backupKey).digest("hex");
}

function readBackupId(request: FastifyRequest): BackupId {
  return { keyHash: readKeyHash(request), ...parseRequestInput(parametersSchema, request.params) };
}

function decodeTitle(encodedTitle: string): string {
  try {
    return decodeURIComponent(encodedTitle);
  } catch {
    throw new ApiError("invalidRequest", "X-Project-Title must be percent-encoded UTF-8");
  }
}

function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new ApiError(
      "backupTooLarge",
      `The backup must be at most ${MAX_BACKUP_SIZE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
}

function createNotFoundError({ projectId }: BackupId): ApiError {
  return new ApiError("notFound", `The key has no backup with projectId ${projectId}`);
}

export async function registerBackupRoutes(
  app: FastifyInstance,
  { database, fileStore }: RouteDependencies,
): Promise<void> {
  // The body is left unread for the handler to stream. Its content decides whether it is a zip.
  app.addContentTypeParser("*", (_request, _body, done) => done(null));

  app.addHook("onRequest", async (_request, reply) => {
    reply.header("Cache-Control", "no-store");
  });

  app.get("/backup", async (request): Promise<BackupList> => ({
    backups: await listBackups(database, readKeyHash(request)),
  }));

  app.put("/backup/:projectId", async (request) => {
    const backupId = readBackupId(request);
    const title = decodeTitle(String(request.headers["x-project-title"] ?? ""));
    assertNoNulCharacter("X-Project-Title", title);
    const file = await fileStore.receiveFile({
      source: request.raw,
      declaredSizeBytes: Number(request.headers["content-length"] ?? 0),
      backupId,
      assertSize: assertBackupSize,
      assertFormat: assertZipFile,
    });
    const replacedFileName = await saveBackup(database, backupId, title, file).finally(() =>
      fileStore.releaseFile(file.fileName),
    );
    if (replacedFileName) await fileStore.releaseFile(replacedFileName);
    return { sizeBytes: file.sizeBytes };
  });

  app.get("/backup/:projectId", async (request, reply) => {
    const backupId = readBackupId(request);
    // An open file stays readable after a newer backup has replaced it.
    const { handle, sizeBytes } = await database.transaction().execute(async (transaction) => {
      const file = await findBackupFile(transaction, backupId);
      if (!file) throw createNotFoundError(backupId);
      return {
        handle: await open(fileStore.resolveFilePath(file.fileName)),
        sizeBytes: file.sizeBytes,
      };
    });
    return reply
      .type("application/zip")
      .header("Content-Length", sizeBytes)
      .send(handle.createReadStream());
  });

  app.delete("/backup/:projectId", async (request, reply) => {
    const backupId = readBackupId(request);
    const fileName = await deleteBackup(database, backupId);
    if (!fileName) throw createNotFoundError(backupId);
    await fileStore.releaseFile(fileName);
    return reply.code(204).send();
  });
}
