import { backupListSchema, type BackupSummary } from "@kerf/shared";

import type { Services } from "../../services/services";
import { parseJson } from "../../storage";
import { runWithTimeout, TimeoutError } from "../../services/runWithTimeout";

const REQUEST_TIMEOUT_MS = 20_000;
/** A download times out if it is slower than this, about 0.4 Mbit/s. */
const MIN_DOWNLOAD_BYTES_PER_MS = 50;

export type RequestServices = Pick<Services, "downloadClient" | "networkMonitor">;
type RequestFailure = "offline" | "timeout" | "unavailable";

export class BackupRequestError extends Error {
  override name = "BackupRequestError";

  constructor(
    readonly reason: RequestFailure,
    options: ErrorOptions,
  ) {
    super(`The backup request failed: ${reason}`, options);
  }
}

export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof BackupRequestError ? error.reason : "unavailable";
}

/** Turns every rejection of `request` into a `BackupRequestError`. */
async function sendRequest<Result>(
  { networkMonitor }: RequestServices,
  request: (signal: AbortSignal) => Promise<Result>,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: { timeoutMs?: number; signal?: AbortSignal } = {},
): Promise<Result> {
  try {
    return await runWithTimeout(request, timeoutMs, signal);
  } catch (cause) {
    if (!(await networkMonitor.isConnected())) throw new BackupRequestError("offline", { cause });
    throw new BackupRequestError(cause instanceof TimeoutError ? "timeout" : "unavailable", {
      cause,
    });
  }
}

/** Returns the newest backup first. */
export function listRemoteBackups(
  services: RequestServices,
  backupKey: string,
): Promise<BackupSummary[]> {
  return sendRequest(services, async (signal) => {
    const { status, body } = await services.downloadClient.listBackups(backupKey, signal);
    if (status !== 200) throw new Error(`status must be 200, received ${status}`);
    const { backups } = backupListSchema.parse(parseJson(body));
    return backups.sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  });
}

export function downloadRemoteBackup(
  services: RequestServices,
  { projectId, sizeBytes }: BackupSummary,
  { backupKey, targetPath, signal }: { backupKey: string; targetPath: string; signal: AbortSignal },
): Promise<void> {
  return sendRequest(
    services,
    (requestSignal) =>
      services.downloadClient.downloadBackup({ projectId, backupKey, targetPath }, requestSignal),
    { timeoutMs: REQUEST_TIMEOUT_MS + sizeBytes / MIN_DOWNLOAD_BYTES_PER_MS, signal },
  );
}

/** A backup that the server no longer has counts as deleted. */
export function deleteRemoteBackup(
  services: RequestServices,
  projectId: string,
  backupKey: string,
): Promise<void> {
  return sendRequest(services, async (signal) => {
    const { status } = await services.downloadClient.deleteBackup(projectId, backupKey, signal);
    if (status !== 204 && status !== 404) {
      throw new Error(`status must be 204 or 404, received ${status}`);
    }
  });
}
