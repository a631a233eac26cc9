import { findTpa, getFragmentTree, measureTpa, type Plan } from "@kerf/planning";

import { isWritePending, type Database } from "./database";
import type { IndexEntry, Project, ProjectSummary } from "./projectSchema";
import { MISSING } from "./recordStore";
import type { ProjectPlans, ReadResult } from "./storageTypes";

export function readProject(database: Database, projectId: string): ReadResult<Project> {
  return database.deletedProjectIds.has(projectId) ? MISSING : database.projects.read(projectId);
}

export function readImageIds(database: Database, projectId: string): ReadResult<string[]> {
  return database.deletedProjectIds.has(projectId) ? MISSING : database.imageLists.read(projectId);
}

/** While a change of side is unfinished, the project's record holds the side of all its images. */
function readReconciledPlan(database: Database, imageId: string): ReadResult<Plan> {
  const plan = database.plans.read(imageId);
  if (plan.status !== "ready") return plan;
  const { image } = plan.value;
  if (database.limbSideMarkers.read(image.projectId).status === "missing") return plan;
  const project = database.projects.read(image.projectId);
  if (project.status !== "ready") return plan;
  return {
    ...plan,
    value: { ...plan.value, image: { ...image, limbSide: project.value.limbSide } },
  };
}

/** A plan that its project does not list is the remainder of an unfinished addition or deletion. */
export function readPlan(database: Database, imageId: string): ReadResult<Plan> {
  const plan = readReconciledPlan(database, imageId);
  if (plan.status !== "ready") return plan;
  const imageIds = readImageIds(database, plan.value.image.projectId);
  if (imageIds.status === "unreadable") return plan;
  return imageIds.status === "ready" && imageIds.value.includes(imageId) ? plan : MISSING;
}

export function readProjectPlans(database: Database, projectId: string): ReadResult<ProjectPlans> {
  const imageIds = readImageIds(database, projectId);
  if (imageIds.status !== "ready") return imageIds;

  const value: ProjectPlans = { plans: [], unreadableImageIds: [] };
  for (const imageId of imageIds.value) {
    const plan = readReconciledPlan(database, imageId);
    if (plan.status === "ready") value.plans.push(plan.value);
    else value.unreadableImageIds.push(imageId);
  }
  return { status: "ready", value };
}

function listPreopTpas(plans: readonly Plan[]): IndexEntry["preopTpas"] {
  return plans.flatMap((plan) => {
    const tpa = findTpa(plan);
    if (tpa === undefined || plan.image.phase !== "preop") return [];
    const { tpaDeg } = measureTpa(tpa, getFragmentTree(plan.fragments));
    return { limbSide: plan.image.limbSide, tpaDeg };
  });
}

export function buildIndexEntry(database: Database, projectId: string): IndexEntry {
  const result = readProjectPlans(database, projectId);
  const { plans, unreadableImageIds } =
    result.status === "ready" ? result.value : { plans: [], unreadableImageIds: [] };
  return {
    thumbnailUri: plans[0]?.image.thumbnailUri ?? null,
    imageCount: plans.length + unreadableImageIds.length,
    hasPostopImage: plans.some(({ image }) => image.phase === "postop"),
    hasUncalibratedImage: plans.some(({ image }) => image.mmPerPx === null),
    preopTpas: listPreopTpas(plans),
  };
}

/** Parses no plan unless the project's index entry may be out of date. */
export function readProjectSummary(
  database: Database,
  projectId: string,
): ReadResult<ProjectSummary> {
  const project = readProject(database, projectId);
  if (project.status !== "ready") return project;

  const storedEntry = database.index.read(projectId);
  const entry =
    storedEntry.status === "ready" && !isWritePending(database, projectId)
      ? storedEntry.value
      : buildIndexEntry(database, projectId);
  return { status: "ready", value: { ...project.value, ...entry } };
}
