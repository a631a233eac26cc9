import type { Database } from "./database";
import { runDeferrable } from "./errors";
import { removeUnlistedPlan } from "./imageOperations";
import { reconcileLimbSides } from "./limbSideChange";
import {
  EXPORTS_DIRECTORY,
  getImageFileUris,
  getProjectDirectory,
  getProjectFilePath,
  PROJECTS_DIRECTORY,
  RECORDS_DIRECTORY_NAME,
  STAGING_DIRECTORY,
  TEMPORARY_DIRECTORY,
  TRASH_DIRECTORY,
} from "./paths";
import { finishDeletion } from "./projectDeletion";
import { updateDerivedData } from "./projectWrite";
import { readProjectPlans } from "./queries";
import { getRecordCopy, listCopiedImageIds } from "./recordCopies";

/** Decides from the keys and the small records alone, so an intact project's plans are not parsed. */
function isRepairRequired(database: Database, projectId: string, keys: Set<string>): boolean {
  const imageIds = database.imageLists.read(projectId);
  return (
    keys.has(database.pendingMarkers.getKey(projectId)) ||
    keys.has(database.limbSideMarkers.getKey(projectId)) ||
    keys.has(database.cleanupMarkers.getKey(projectId)) ||
    !keys.has(database.projects.getKey(projectId)) ||
    database.index.read(projectId).status !== "ready" ||
    imageIds.status === "missing" ||
    (imageIds.status === "ready" &&
      imageIds.value.some((imageId) => !keys.has(database.plans.getKey(imageId))))
  );
}

async function restoreMissingKeys(database: Database, projectId: string): Promise<void> {
  const directory = getProjectDirectory(projectId);
  await getRecordCopy(database, directory, database.imageLists, projectId).restoreIfKeyMissing();
  const imageIds = database.imageLists.read(projectId);
  for (const imageId of imageIds.status === "ready" ? imageIds.value : []) {
    await getRecordCopy(database, directory, database.plans, imageId).restoreIfKeyMissing();
  }
  await getRecordCopy(database, directory, database.projects, projectId).restoreIfKeyMissing();
}

async function deleteUnreferencedData(database: Database, projectId: string): Promise<void> {
  // An unreadable record may refer to any file of the project.
  const projectPlans = readProjectPlans(database, projectId);
  if (database.projects.read(projectId).status !== "ready") return;
  if (projectPlans.status !== "ready" || projectPlans.value.unreadableImageIds.length > 0) return;

  const directory = getProjectDirectory(projectId);
  const images = projectPlans.value.plans.map(({ image }) => image);
  const listedImageIds = new Set(images.map(({ id }) => id));
  for (const imageId of await listCopiedImageIds(database, directory)) {
    if (!listedImageIds.has(imageId)) await removeUnlistedPlan(database, projectId, imageId);
  }

  const referencedNames = new Set([RECORDS_DIRECTORY_NAME, ...images.flatMap(getImageFileUris)]);
  for (const name of await database.fileSystem.listDirectory(directory)) {
    if (referencedNames.has(name)) continue;
    await database.fileSystem.deleteFile(getProjectFilePath(projectId, name));
  }
  database.cleanupMarkers.remove(projectId);
}

async function repairProject(database: Database, projectId: string): Promise<void> {
  await restoreMissingKeys(database, projectId);
  // A directory without a project record has unknown contents, so it is never deleted.
  if (database.projects.read(projectId).status === "missing") return;

  reconcileLimbSides(database, projectId);
  database.cleanupMarkers.write(projectId, true);
  const imageIds = database.imageLists.read(projectId);
  await updateDerivedData(database, projectId, imageIds.status === "ready" ? imageIds.value : []);
  database.pendingMarkers.remove(projectId);
  await deleteUnreferencedData(database, projectId);
}

/** Runs before any other use of `database`. A failed write affects only its own step. */
export async function recoverDatabase(database: Database): Promise<void> {
  const { fileSystem } = database;
  for (const projectId of await fileSystem.listDirectory(TRASH_DIRECTORY)) {
    await finishDeletion(database, projectId);
  }
  for (const directory of [STAGING_DIRECTORY, EXPORTS_DIRECTORY, TEMPORARY_DIRECTORY]) {
    await runDeferrable(`deletion of ${directory}/`, () => fileSystem.deleteDirectory(directory));
  }

  const keys = new Set(database.keyValueStore.listKeys());
  for (const projectId of await fileSystem.listDirectory(PROJECTS_DIRECTORY)) {
    if (!isRepairRequired(database, projectId, keys)) continue;
    await runDeferrable(`repair of project ${projectId}`, () => repairProject(database, projectId));
  }
}
