import type { BackupSummary } from "@kerf/shared";
import { dequal } from "dequal";

import { i18n } from "../../i18n";
import { createTemporaryPath, type ProjectContent, type Storage } from "../../storage";
import { runDeferrable } from "../../storage/errors";
import { BundleError } from "../bundle/bundleError";
import { readBundle } from "../bundle/readBundle";
import type { BundleServices } from "../bundle/writeBundle";
import { createCopyTitle } from "../projects/createCopyTitle";
import { downloadRemoteBackup, type RequestServices } from "./backupRequests";

export type RestoreOutcome = "restored" | "identical" | "copied";

interface RestoreRequest {
  services: BundleServices & RequestServices;
  storage: Storage;
  backup: BackupSummary;
  backupKey: string;
  signal: AbortSignal;
}

/** Ignores the project's `updatedAt`, which also changes with an edit that was undone. */
function isContentStored(storage: Storage, { project, plans }: ProjectContent): boolean {
  const localProject = storage.getProject(project.id);
  const localPlans = storage.getProjectPlans(project.id);
  if (localProject.status !== "ready" || localPlans.status !== "ready") return false;
  return (
    dequal({ ...localProject.value, updatedAt: project.updatedAt }, project) &&
    // A round trip through JSON, as the backup's plans had, turns -0 into 0.
    dequal(JSON.parse(JSON.stringify(localPlans.value.plans)), plans)
  );
}

async function storeContent(storage: Storage, content: ProjectContent): Promise<RestoreOutcome> {
  const { project } = content;
  if (storage.getProject(project.id).status === "missing") {
    await storage.restoreProject(content);
    return "restored";
  }
  if (isContentStored(storage, content)) return "identical";

  const title = createCopyTitle(project.title, i18n.t("backup.restore.copySuffix"));
  // A copy keeps the backup's timestamps until it is edited.
  const hasUneditedCopy = storage
    .getProjectList()
    .projects.some(
      (candidate) =>
        candidate.title === title &&
        candidate.createdAt === project.createdAt &&
        candidate.updatedAt === project.updatedAt,
    );
  if (!hasUneditedCopy) await storage.importProject({ ...content, project: { ...project, title } });
  return "copied";
}

/** Never changes an existing project: a backup that differs from it becomes a copy with new ids. */
export async function restoreBackup(request: RestoreRequest): Promise<RestoreOutcome> {
  const { services, storage, backup, backupKey, signal } = request;
  const targetPath = createTemporaryPath("zip");
  try {
    await downloadRemoteBackup(services, backup, { backupKey, targetPath, signal });
    return await readBundle(services, targetPath, (content) => {
      if (content.project.id !== backup.projectId) {
        const message = `project.id must be ${backup.projectId}, received ${content.project.id}`;
        throw new BundleError("damaged", message);
      }
      return storeContent(storage, content);
    });
  } finally {
    await runDeferrable(`deletion of ${targetPath}`, () =>
      services.fileSystem.deleteFile(targetPath),
    );
  }
}
