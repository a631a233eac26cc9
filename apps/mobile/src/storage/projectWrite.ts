import { isWritePending, type Database } from "./database";
import { runDeferrable } from "./errors";
import { reconcileLimbSides } from "./limbSideChange";
import { getProjectDirectory } from "./paths";
import { buildIndexEntry } from "./queries";
import { getRecordCopy } from "./recordCopies";

interface ProjectWrite<Result> {
  /** Its last write makes the change visible. If it throws, the change did not happen. */
  commit: () => Result | Promise<Result>;
  /** The plans whose JSON copies `commit` puts out of date. */
  changedImageIds?: string[];
  /** Runs once the JSON copies are current. */
  cleanUp?: () => Promise<void>;
}

/** Brings the index entry and the JSON copies up to date with the project's records. */
export async function updateDerivedData(
  database: Database,
  projectId: string,
  changedImageIds: string[],
): Promise<void> {
  const directory = getProjectDirectory(projectId);
  database.index.write(projectId, buildIndexEntry(database, projectId));
  for (const imageId of changedImageIds) {
    await getRecordCopy(database, directory, database.plans, imageId).update();
  }
  await getRecordCopy(database, directory, database.imageLists, projectId).update();
  await getRecordCopy(database, directory, database.projects, projectId).update();
}

/**
 * Changes an existing project and sets its `updatedAt`. If a step fails or the app stops, the
 * pending marker stays, and the next start-up repairs the project.
 */
export async function writeToProject<Result>(
  database: Database,
  projectId: string,
  { commit, changedImageIds = [], cleanUp }: ProjectWrite<Result>,
): Promise<Result> {
  reconcileLimbSides(database, projectId);
  const hasEarlierFailure = isWritePending(database, projectId);
  database.pendingMarkers.write(projectId, true);

  const project = database.projects.read(projectId);
  if (project.status === "ready") {
    database.projects.write(projectId, { ...project.value, updatedAt: new Date().toISOString() });
  }
  const result = await commit();

  await runDeferrable(`index and JSON copies of project ${projectId}`, async () => {
    await updateDerivedData(database, projectId, changedImageIds);
    await cleanUp?.();
    if (!hasEarlierFailure) database.pendingMarkers.remove(projectId);
  });
  return result;
}
