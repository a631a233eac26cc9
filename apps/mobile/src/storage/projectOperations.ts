import type { Plan } from "@kerf/planning";

import type { Database } from "./database";
import { duplicatePlans } from "./duplicatePlans";
import { requireValue, runDeferrable } from "./errors";
import { commitLimbSideChange, reconcileLimbSides, listImageIdsToCorrect } from "./limbSideChange";
import {
  getImageFileUris,
  getProjectDirectory,
  getProjectFilePath,
  STAGING_DIRECTORY,
} from "./paths";
import { deleteProject, releaseDeletedProjectId } from "./projectDeletion";
import { projectFieldsSchema, type Project, type ProjectFields } from "./projectSchema";
import { writeToProject } from "./projectWrite";
import { buildIndexEntry, readProject, readProjectPlans } from "./queries";
import { getRecordCopy } from "./recordCopies";
import type { ProjectContent } from "./storageTypes";

const getStagingDirectory = (projectId: string) => `${STAGING_DIRECTORY}/${projectId}`;

function requireProject(database: Database, projectId: string): Project {
  return requireValue(readProject(database, projectId), database.projects.getKey(projectId));
}

function buildProject(id: string, fields: ProjectFields): Project {
  const createdAt = new Date().toISOString();
  return { ...projectFieldsSchema.parse(fields), id, createdAt, updatedAt: createdAt };
}

/**
 * Adds the JSON copies to the project's staging directory, renames it into position and writes the
 * keys. If the app stops after the rename, start-up restores the keys from the copies.
 */
async function installProject(database: Database, project: Project, plans: Plan[]): Promise<void> {
  const directory = getStagingDirectory(project.id);
  const imageIds = plans.map(({ image }) => image.id);
  for (const plan of plans) {
    await getRecordCopy(database, directory, database.plans, plan.image.id).write(plan);
  }
  await getRecordCopy(database, directory, database.imageLists, project.id).write(imageIds);
  await getRecordCopy(database, directory, database.projects, project.id).write(project);
  await database.fileSystem.moveDirectory(directory, getProjectDirectory(project.id));

  try {
    for (const plan of plans) database.plans.write(plan.image.id, plan);
    database.imageLists.write(project.id, imageIds);
    database.index.write(project.id, buildIndexEntry(database, project.id));
    database.projects.write(project.id, project);
  } catch (error) {
    // Without the rollback, a project that was reported as failed would appear at the next start.
    await runDeferrable(`installation of project ${project.id}`, () =>
      deleteProject(database, project.id),
    );
    throw error;
  }
}

export async function createProject(
  database: Database,
  projectId: string,
  fields: ProjectFields,
): Promise<Project> {
  const project = buildProject(projectId, fields);
  await installProject(database, project, []);
  return project;
}

export async function updateProject(
  database: Database,
  projectId: string,
  fields: ProjectFields,
): Promise<Project> {
  const previous = requireProject(database, projectId);
  const project = {
    ...previous,
    ...projectFieldsSchema.parse(fields),
    updatedAt: new Date().toISOString(),
  };
  reconcileLimbSides(database, projectId);
  const changedImageIds = listImageIdsToCorrect(database, previous, project);
  return writeToProject(database, projectId, {
    async commit() {
      if (changedImageIds.length > 0) await commitLimbSideChange(database, project);
      else database.projects.write(projectId, project);
      return project;
    },
    changedImageIds,
  });
}

export async function duplicateProject(
  database: Database,
  originalId: string,
  { id, title }: Pick<Project, "id" | "title">,
): Promise<Project> {
  const project = buildProject(id, { ...requireProject(database, originalId), title });
  const original = requireValue(
    readProjectPlans(database, originalId),
    database.imageLists.getKey(originalId),
  );
  const plans = duplicatePlans(original.plans, id);

  for (const fileUri of plans.flatMap(({ image }) => getImageFileUris(image))) {
    await database.fileSystem.copyFile(
      getProjectFilePath(originalId, fileUri),
      `${getStagingDirectory(id)}/${fileUri}`,
    );
  }
  await installProject(database, project, plans);
  return project;
}

async function installContent(
  database: Database,
  { project, plans, filesDirectory }: ProjectContent,
): Promise<Project> {
  for (const fileUri of plans.flatMap(({ image }) => getImageFileUris(image))) {
    await database.fileSystem.moveFile(
      `${filesDirectory}/${fileUri}`,
      `${getStagingDirectory(project.id)}/${fileUri}`,
    );
  }
  await installProject(database, project, plans);
  return project;
}

export async function importProject(
  database: Database,
  id: string,
  content: ProjectContent,
): Promise<Project> {
  const plans = duplicatePlans(content.plans, id);
  return installContent(database, { ...content, project: { ...content.project, id }, plans });
}

export async function restoreProject(
  database: Database,
  content: ProjectContent,
): Promise<Project> {
  const { id } = content.project;
  if (readProject(database, id).status !== "missing") throw new Error(`Project id ${id} is in use`);
  await releaseDeletedProjectId(database, id);
  for (const { image } of content.plans) {
    if (database.plans.read(image.id).status !== "missing") {
      throw new Error(`Image id ${image.id} is in use`);
    }
  }
  // An earlier attempt that failed may have left files under the same id.
  await database.fileSystem.deleteDirectory(getStagingDirectory(id));
  return installContent(database, content);
}
