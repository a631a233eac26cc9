import { supportResponseSchema } from "@kerf/shared";

import type { Uploader } from "../../services/uploader";
import { parseJson } from "../../storage/recordStore";
import type { UploadHandler } from "../uploadQueue/uploadJob";
import type { SupportRepository } from "./supportRepository";
import { isAwaitingUpload } from "./supportRequest";

/** Enough for a snapshot of a few megabytes on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function createSupportUploadHandler(
  repository: SupportRepository,
  uploader: Uploader,
): UploadHandler {
  return {
    timeoutMs: UPLOAD_TIMEOUT_MS,
    async send(id, signal) {
      const request = repository.findRequest(id);
      if (request === undefined || !isAwaitingUpload(request)) return null;
      return uploader.uploadSupportRequest(
        {
          idempotencyKey: id,
          message: request.message,
          projectId: request.projectId ?? undefined,
          replyTo: request.replyTo || undefined,
          snapshotPath: request.attachmentUri ?? undefined,
        },
        signal,
      );
    },
    async handleSuccess(id, { body }) {
      const request = repository.findRequest(id);
      if (request === undefined) return;
      const remotePath = supportResponseSchema.safeParse(parseJson(body)).data?.remotePath ?? null;
      repository.writeRequest({ ...request, status: "sent", attachmentUri: null, remotePath });
      await repository.deleteSnapshot(id);
    },
    handleRefusal(id, failure) {
      const request = repository.findRequest(id);
      if (request !== undefined) repository.writeRequest({ ...request, status: "failed", failure });
    },
  };
}
