import { createEmptyPlan, planSchema, type Plan } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

import type { Database } from "./database";
import { requireValue } from "./errors";
import { getImageFileUris, getProjectDirectory, getProjectFilePath } from "./paths";
import { writeToProject } from "./projectWrite";
import { readImageIds, readPlan } from "./queries";
import { getRecordCopy } from "./recordCopies";
import type {
  ImageChanges,
  NewImage,
  NewImageFiles,
  ProcessedFiles,
  ProcessedFileUris,
} from "./storageTypes";

function requireImageIds(database: Database, projectId: string): string[] {
  return requireValue(readImageIds(database, projectId), database.imageLists.getKey(projectId));
}

export function requirePlan(database: Database, imageId: string): Plan {
  return requireValue(readPlan(database, imageId), database.plans.getKey(imageId));
}

/** Returns the extension with its dot, or "" if the file name has none. */
function getExtension(path: string): string {
  return /\.[^./]+$/.exec(path)?.[0] ?? "";
}

function createProcessedFileUris(prefix: string, files: ProcessedFiles): ProcessedFileUris {
  return {
    processedUri: `${prefix}-processed${getExtension(files.processedPath)}`,
    thumbnailUri: `${prefix}-thumbnail${getExtension(files.thumbnailPath)}`,
  };
}

/** Copies, and does not move, so that the caller can retry with the same file. */
function copyIntoProject(
  database: Database,
  projectId: string,
  path: string,
  fileUri: string,
): Promise<void> {
  return database.fileSystem.copyFile(path, getProjectFilePath(projectId, fileUri));
}

export async function addImage(
  database: Database,
  newImage: NewImage,
  { sourcePath, processedPath, thumbnailPath }: NewImageFiles,
): Promise<Plan> {
  const { projectId } = newImage;
  const imageIds = requireImageIds(database, projectId);
  const id = createUuid();
  const plan = planSchema.parse(
    createEmptyPlan({
      ...newImage,
      id,
      sourceUri: `${id}-source${getExtension(sourcePath)}`,
      ...createProcessedFileUris(id, { processedPath, thumbnailPath }),
      registrations: [],
      createdAt: new Date().toISOString(),
    }),
  );

  return writeToProject(database, projectId, {
    async commit() {
      await copyIntoProject(database, projectId, sourcePath, plan.image.sourceUri);
      await copyIntoProject(database, projectId, processedPath, plan.image.processedUri);
      await copyIntoProject(database, projectId, thumbnailPath, plan.image.thumbnailUri);
      await getRecordCopy(database, getProjectDirectory(projectId), database.plans, id).write(plan);
      database.plans.write(id, plan);
      database.imageLists.write(projectId, [...imageIds, id]);
      return plan;
    },
  });
}

export async function addProcessedFiles(
  database: Database,
  imageId: string,
  files: ProcessedFiles,
): Promise<ProcessedFileUris> {
  const { projectId } = requirePlan(database, imageId).image;
  const fileUris = createProcessedFileUris(createUuid(), files);
  // The marker comes first, because no plan refers to the files until one is saved with them.
  database.cleanupMarkers.write(projectId, true);
  await copyIntoProject(database, projectId, files.processedPath, fileUris.processedUri);
  await copyIntoProject(database, projectId, files.thumbnailPath, fileUris.thumbnailUri);
  return fileUris;
}

export async function savePlan(database: Database, plan: Plan): Promise<void> {
  const { id, projectId } = plan.image;
  const storedImage = requirePlan(database, id).image;
  if (storedImage.projectId !== projectId) {
    throw new Error(`image.projectId must be ${storedImage.projectId}, received ${projectId}`);
  }

  // Undo may return to a replaced file, so it stays until the next start-up.
  const fileUris = getImageFileUris(plan.image);
  if (getImageFileUris(storedImage).some((fileUri) => !fileUris.includes(fileUri))) {
    database.cleanupMarkers.write(projectId, true);
  }
  await writeToProject(database, projectId, {
    commit: () => database.plans.write(id, plan),
    changedImageIds: [id],
  });
}

export async function updateImage(
  database: Database,
  imageId: string,
  changes: ImageChanges,
): Promise<void> {
  const plan = requirePlan(database, imageId);
  await savePlan(database, { ...plan, image: { ...plan.image, ...changes } });
}

/** Removes the key of a plan that its project no longer lists, then its JSON copy. */
export async function removeUnlistedPlan(
  database: Database,
  projectId: string,
  imageId: string,
): Promise<void> {
  database.plans.remove(imageId);
  await getRecordCopy(database, getProjectDirectory(projectId), database.plans, imageId).remove();
}

export async function deleteImage(
  database: Database,
  projectId: string,
  imageId: string,
): Promise<void> {
  const imageIds = requireImageIds(database, projectId);
  if (!imageIds.includes(imageId)) return;

  const plan = database.plans.read(imageId);
  const fileUris = plan.status === "ready" ? getImageFileUris(plan.value.image) : [];
  // The files of an unreadable plan are not known; start-up finds them by elimination.
  if (plan.status !== "ready") database.cleanupMarkers.write(projectId, true);

  const remainingIds = imageIds.filter((id) => id !== imageId);
  await writeToProject(database, projectId, {
    commit: () => database.imageLists.write(projectId, remainingIds),
    async cleanUp() {
      await removeUnlistedPlan(database, projectId, imageId);
      for (const fileUri of fileUris) {
        await database.fileSystem.deleteFile(getProjectFilePath(projectId, fileUri));
      }
    },
  });
}
