import type { Database } from "./database";
import type { ProjectSummary } from "./projectSchema";
import { readProjectPlans, readProjectSummary } from "./queries";
import type { ProjectList, ProjectPlans, ReadResult } from "./storageTypes";

/** Keeps the results that span several records stable between writes, as React requires. */
export interface QueryCache {
  getProjectList(): ProjectList;
  getProjectPlans(projectId: string): ReadResult<ProjectPlans>;
  invalidateProject(projectId: string): void;
}

/** ISO timestamps in UTC sort as strings. The id makes the order of equal timestamps stable. */
function compareByLastEdit(first: ProjectSummary, second: ProjectSummary): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** Replaces the entries of `staleIds`, and leaves the others in their sorted order. */
function updateProjectList(
  database: Database,
  previousList: ProjectList,
  staleIds: Set<string>,
): ProjectList {
  const list: ProjectList = {
    projects: previousList.projects.filter(({ id }) => !staleIds.has(id)),
    unreadableProjectIds: previousList.unreadableProjectIds.filter((id) => !staleIds.has(id)),
  };
  for (const projectId of staleIds) {
    const summary = readProjectSummary(database, projectId);
    if (summary.status === "ready") list.projects.push(summary.value);
    if (summary.status === "unreadable") list.unreadableProjectIds.push(projectId);
  }
  list.projects.sort(compareByLastEdit);
  return list;
}

export function createQueryCache(database: Database): QueryCache {
  const plansByProjectId = new Map<string, ReadResult<ProjectPlans>>();
  const staleSummaryIds = new Set(database.projects.findIds(database.keyValueStore.listKeys()));
  let projectList: ProjectList = { projects: [], unreadableProjectIds: [] };

  return {
    getProjectList() {
      if (staleSummaryIds.size > 0) {
        projectList = updateProjectList(database, projectList, staleSummaryIds);
        staleSummaryIds.clear();
      }
      return projectList;
    },
    getProjectPlans(projectId) {
      const plans = plansByProjectId.get(projectId) ?? readProjectPlans(database, projectId);
      plansByProjectId.set(projectId, plans);
      return plans;
    },
    invalidateProject(projectId) {
      plansByProjectId.delete(projectId);
      staleSummaryIds.add(projectId);
    },
  };
}
