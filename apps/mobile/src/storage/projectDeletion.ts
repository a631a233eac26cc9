import type { Database } from "./database";
import { runDeferrable } from "./errors";
import { getProjectDirectory, TRASH_DIRECTORY } from "./paths";
import { listCopiedImageIds } from "./recordCopies";

const getTrashDirectory = (projectId: string) => `${TRASH_DIRECTORY}/${projectId}`;

/** Removes the keys, then the files, of a project whose directory is in the trash. */
export async function finishDeletion(database: Database, projectId: string): Promise<void> {
  database.deletedProjectIds.add(projectId);

  await runDeferrable(`deletion of project ${projectId}`, async () => {
    const imageList = database.imageLists.read(projectId);
    const imageIds = new Set([
      ...(imageList.status === "ready" ? imageList.value : []),
      ...(await listCopiedImageIds(database, getTrashDirectory(projectId))),
    ]);
    for (const imageId of imageIds) database.plans.remove(imageId);

    const { imageLists, projects, index, pendingMarkers, cleanupMarkers, limbSideMarkers } =
      database;
    for (const store of [
      imageLists,
      projects,
      index,
      pendingMarkers,
      cleanupMarkers,
      limbSideMarkers,
    ]) {
      store.remove(projectId);
    }
    await database.fileSystem.deleteDirectory(getTrashDirectory(projectId));
  });
}

export async function deleteProject(database: Database, projectId: string): Promise<void> {
  if (database.deletedProjectIds.has(projectId)) return;

  // The directory in the trash is the durable record of the deletion.
  const { fileSystem } = database;
  if (await fileSystem.exists(getProjectDirectory(projectId))) {
    await fileSystem.moveDirectory(getProjectDirectory(projectId), getTrashDirectory(projectId));
  } else {
    await fileSystem.writeText(`${getTrashDirectory(projectId)}/deleted`, "");
  }
  await finishDeletion(database, projectId);
}

/** Makes the id of a deleted project usable again. Throws if the deletion cannot be finished. */
export async function releaseDeletedProjectId(
  database: Database,
  projectId: string,
): Promise<void> {
  if (!database.deletedProjectIds.has(projectId)) return;
  await finishDeletion(database, projectId);
  // A directory left in the trash would make the next start-up delete the new project.
  if (await database.fileSystem.exists(getTrashDirectory(projectId))) {
    throw new Error(`The deletion of project ${projectId} is unfinished`);
  }
  database.deletedProjectIds.delete(projectId);
}
