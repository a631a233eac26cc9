import type { Uploader } from "../uploader";
import { createAuthorizationHeader, readResponse } from "./httpMessages";
import type { HttpTransport } from "./httpTransport";

/** `baseUrl` has no trailing slash. */
export function createHttpUploader(baseUrl: string, transport: HttpTransport): Uploader {
  return {
    async uploadSupportRequest(upload, signal) {
      const { message, projectId, replyTo, snapshotPath, idempotencyKey } = upload;
      const body = new FormData();
      body.append("message", message);
      if (projectId) body.append("projectId", projectId);
      if (replyTo) body.append("replyTo", replyTo);
      if (snapshotPath) body.append("snapshot", await transport.createPngPart(snapshotPath));

      const headers = { "Idempotency-Key": idempotencyKey };
      const url = `${baseUrl}/support`;
      return readResponse(await transport.fetch(url, { method: "POST", headers, body, signal }));
    },

    async uploadBackup({ projectId, title, backupKey, archivePath }, signal) {
      const headers = {
        ...createAuthorizationHeader(backupKey),
        "Content-Type": "application/zip",
        "X-Project-Title": encodeURIComponent(title),
      };
      const url = `${baseUrl}/backup/${projectId}`;
      return transport.putFile({ url, headers, signal }, archivePath);
    },
  };
}
