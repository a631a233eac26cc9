import type { DownloadClient } from "../downloadClient";
import { createAuthorizationHeader, readResponse } from "./httpMessages";
import type { HttpTransport } from "./httpTransport";

/** `baseUrl` has no trailing slash. */
export function createHttpDownloadClient(
  baseUrl: string,
  transport: HttpTransport,
): DownloadClient {
  return {
    async fetchCatalogue(entityTag, signal) {
      const headers: Record<string, string> = entityTag ? { "If-None-Match": entityTag } : {};
      const url = `${baseUrl}/catalogue/latest`;
      const response = await transport.fetch(url, { method: "GET", headers, signal });
      return { ...(await readResponse(response)), entityTag: response.headers.get("ETag") };
    },

    async listBackups(backupKey, signal) {
      const headers = createAuthorizationHeader(backupKey);
      const url = `${baseUrl}/backup`;
      return readResponse(await transport.fetch(url, { method: "GET", headers, signal }));
    },

    async downloadBackup({ projectId, backupKey, targetPath }, signal) {
      const headers = createAuthorizationHeader(backupKey);
      const url = `${baseUrl}/backup/${projectId}`;
      await transport.downloadFile({ url, headers, signal }, targetPath);
    },

    async deleteBackup(projectId, backupKey, signal) {
      const headers = createAuthorizationHeader(backupKey);
      const url = `${baseUrl}/backup/${projectId}`;
      return readResponse(await transport.fetch(url, { method: "DELETE", headers, signal }));
    },
  };
}
