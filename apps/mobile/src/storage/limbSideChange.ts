import type { Plan } from "@kerf/planning";

import type { Database } from "./database";
import { runDeferrable } from "./errors";
import type { Project } from "./projectSchema";
import { readImageIds, readProjectPlans } from "./queries";

function listReadablePlans(database: Database, projectId: string): Plan[] {
  const result = readProjectPlans(database, projectId);
  return result.status === "ready" ? result.value.plans : [];
}

function writePlanLimbSides(database: Database, { id, limbSide }: Project): void {
  const imageIds = readImageIds(database, id);
  for (const imageId of imageIds.status === "ready" ? imageIds.value : []) {
    const plan = database.plans.read(imageId);
    if (plan.status !== "ready" || plan.value.image.limbSide === limbSide) continue;
    database.plans.write(imageId, { ...plan.value, image: { ...plan.value.image, limbSide } });
  }
}

/**
 * Returns the images that take the project's corrected limb side. If any image has a side of its
 * own, the surgeon has set them by hand, and none changes.
 */
export function listImageIdsToCorrect(
  database: Database,
  previous: Project,
  { limbSide }: Project,
): string[] {
  if (limbSide === previous.limbSide) return [];
  const images = listReadablePlans(database, previous.id).map(({ image }) => image);
  if (images.some((image) => image.limbSide !== previous.limbSide)) return [];
  return images.map(({ id }) => id);
}

/** If a change is unfinished, gives every image the stored project's side, be it old or new. */
export function reconcileLimbSides(database: Database, projectId: string): void {
  if (database.limbSideMarkers.read(projectId).status === "missing") return;
  const project = database.projects.read(projectId);
  if (project.status === "ready") writePlanLimbSides(database, project.value);
  database.limbSideMarkers.remove(projectId);
}

/** Stores `project` and gives its images its side, as one change. The project's record commits it. */
export async function commitLimbSideChange(database: Database, project: Project): Promise<void> {
  database.limbSideMarkers.write(project.id, true);
  try {
    writePlanLimbSides(database, project);
    database.projects.write(project.id, project);
  } finally {
    await runDeferrable(`limb side of project ${project.id}`, async () =>
      reconcileLimbSides(database, project.id),
    );
  }
}
