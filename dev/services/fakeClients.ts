import type { FileSystem } from "../../apps/mobile/src/services/fileSystem";
import type { NetworkMonitor } from "../../apps/mobile/src/services/networkMonitor";
import type { Services } from "../../apps/mobile/src/services/services";
import type { ServerResponse } from "../../apps/mobile/src/services/uploader";
import type { FakeServer } from "./fakeServer";

function createJsonResponse(status: number, value: unknown): ServerResponse {
  return { status, body: JSON.stringify(value) };
}

/** One phone's clients of `server`. Every request rejects while `networkMonitor` is offline. */
export function createFakeClients(
  server: FakeServer,
  fileSystem: FileSystem,
  networkMonitor: NetworkMonitor,
): Pick<Services, "downloadClient" | "uploader"> {
  async function sendRequest(methodName: string, signal: AbortSignal) {
    if (!(await networkMonitor.isConnected())) throw new Error(`${methodName} has no network`);
    return server.admitRequest(methodName, signal);
  }

  return {
    uploader: {
      async uploadSupportRequest({ snapshotPath, ...fields }, signal) {
        const snapshot = snapshotPath ? await fileSystem.readBytes(snapshotPath) : undefined;
        const refusal = await sendRequest("uploadSupportRequest", signal);
        if (refusal) return refusal;
        const isRepeated = server.supportRequests.some(
          ({ idempotencyKey }) => idempotencyKey === fields.idempotencyKey,
        );
        if (!isRepeated) server.supportRequests.push({ ...fields, snapshot });
        return createJsonResponse(200, { remotePath: `support/${fields.idempotencyKey}` });
      },
      async uploadBackup({ projectId, title, backupKey, archivePath }, signal) {
        const archive = await fileSystem.readBytes(archivePath);
        const refusal = await sendRequest("uploadBackup", signal);
        if (refusal) return refusal;
        const updatedAt = new Date().toISOString();
        const backup = { projectId, title, updatedAt, sizeBytes: archive.length, archive };
        server.getBackups(backupKey).set(projectId, backup);
        return { status: 200, body: "" };
      },
    },

    downloadClient: {
      async fetchCatalogue(entityTag, signal) {
        const refusal = await sendRequest("fetchCatalogue", signal);
        if (refusal) return { ...refusal, entityTag: null };
        const { catalogue } = server;
        const isUnchanged = catalogue === null || catalogue.entityTag === entityTag;
        return isUnchanged ? { status: 304, body: "", entityTag } : { status: 200, ...catalogue };
      },
      async listBackups(backupKey, signal) {
        const refusal = await sendRequest("listBackups", signal);
        if (refusal) return refusal;
        const backups = [...server.getBackups(backupKey).values()];
        return createJsonResponse(200, {
          backups: backups.map(({ archive, ...summary }) => summary),
        });
      },
      async downloadBackup({ projectId, backupKey, targetPath }, signal) {
        const refusal = await sendRequest("downloadBackup", signal);
        const backup = server.getBackups(backupKey).get(projectId);
        if (refusal || !backup) {
          throw new Error(`Backup ${projectId} returned status ${refusal?.status ?? 404}`);
        }
        await fileSystem.writeBytes(targetPath, backup.archive);
      },
      async deleteBackup(projectId, backupKey, signal) {
        const refusal = await sendRequest("deleteBackup", signal);
        if (refusal) return refusal;
        if (server.getBackups(backupKey).delete(projectId)) return { status: 204, body: "" };
        return createJsonResponse(404, { code: "notFound", message: `No backup ${projectId}` });
      },
    },
  };
}
