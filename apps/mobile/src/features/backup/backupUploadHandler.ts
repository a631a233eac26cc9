import type { Services } from "../../services/services";
import type { ServerResponse } from "../../services/uploader";
import { createTemporaryPath, type Storage } from "../../storage";
import { BundleError } from "../bundle/bundleError";
import { writeBundle } from "../bundle/writeBundle";
import type { UploadHandler } from "../uploadQueue/uploadJob";
import { hashBackupKey } from "./backupKey";
import type { BackupFailure, BackupRecord, BackupRecords } from "./backupRecords";

/** Enough for 500 MB at about 1 Mbit/s. A message or a lost connection interrupts it sooner. */
const UPLOAD_TIMEOUT_MS = 60 * 60_000;

interface HandlerDependencies {
  services: Pick<Services, "archiver" | "fileSystem" | "uploader">;
  storage: Storage;
  records: BackupRecords;
  loadBackupKey: () => Promise<string>;
}

interface Attempt extends Pick<BackupRecord, "projectId" | "keyHash" | "projectUpdatedAt"> {
  isSuperseded: boolean;
}

export interface BackupUploadHandler extends UploadHandler {
  /** Keeps the outcome of a running attempt from setting the project's status. */
  supersedeAttempt(projectId: string): void;
}

export function createBackupUploadHandler({
  services,
  storage,
  records,
  loadBackupKey,
}: HandlerDependencies): BackupUploadHandler {
  /** The queue sends one job at a time. */
  let attempt: Attempt | null = null;

  function recordOutcome(failure: BackupFailure | null): null {
    if (attempt === null || attempt.isSuperseded) return null;
    const { projectId, keyHash, projectUpdatedAt } = attempt;
    const status = failure === null ? "ok" : "failed";
    records.update(projectId, { status, failure, keyHash, projectUpdatedAt });
    return null;
  }

  async function uploadProject(
    currentAttempt: Attempt,
    archivePath: string,
    signal: AbortSignal,
  ): Promise<ServerResponse | null> {
    const { projectId } = currentAttempt;
    const backupKey = await loadBackupKey();
    currentAttempt.keyHash = hashBackupKey(backupKey);

    const project = storage.getProject(projectId);
    const plans = storage.getProjectPlans(projectId);
    if (project.status !== "ready") return recordOutcome("unreadable");
    currentAttempt.projectUpdatedAt = project.value.updatedAt;
    // A bundle without the unreadable images would replace a backup that may still hold them.
    if (plans.status !== "ready" || plans.value.unreadableImageIds.length > 0) {
      return recordOutcome("unreadable");
    }

    try {
      const content = { project: project.value, plans: plans.value.plans };
      await writeBundle({ ...content, services, targetPath: archivePath });
    } catch (error) {
      return recordOutcome(error instanceof BundleError ? "backupTooLarge" : "packingFailed");
    }
    if (signal.aborted) throw new Error(`The backup of project ${projectId} was aborted`);
    const upload = { projectId, title: project.value.title, backupKey, archivePath };
    return services.uploader.uploadBackup(upload, signal);
  }

  return {
    timeoutMs: UPLOAD_TIMEOUT_MS,
    async send(projectId, signal) {
      const isEnabled = storage.getPreference("isBackupEnabled");
      if (!isEnabled || storage.getProject(projectId).status === "missing") return null;

      attempt = { projectId, keyHash: null, projectUpdatedAt: null, isSuperseded: false };
      records.update(projectId, { status: "uploading", failure: null });
      const archivePath = createTemporaryPath("zip");
      try {
        return await uploadProject(attempt, archivePath, signal);
      } finally {
        await services.fileSystem.deleteFile(archivePath).catch((error: unknown) => {
          console.warn(`${archivePath} stays until the next start-up`, error);
        });
        if (records.get(projectId)?.status === "uploading") {
          records.update(projectId, { status: "queued" });
        }
      }
    },
    handleSuccess(projectId) {
      if (attempt === null || records.get(projectId) === undefined) return;
      const lastUploadedAt = new Date().toISOString();
      records.update(projectId, { lastUploadedAt, keyHash: attempt.keyHash });
      recordOutcome(null);
    },
    handleRefusal: (_projectId, failure) => void recordOutcome(failure),
    supersedeAttempt(projectId) {
      if (attempt?.projectId === projectId) attempt.isSuperseded = true;
    },
  };
}
