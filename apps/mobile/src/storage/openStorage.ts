import { v4 as createUuid } from "uuid";

import { createDatabase, type StorageServices } from "./database";
import {
  addImage,
  addProcessedFiles,
  deleteImage,
  requirePlan,
  savePlan,
  updateImage,
} from "./imageOperations";
import { createKeyedQueue } from "./keyedQueue";
import { createPreferenceAccessors } from "./preferences";
import { deleteProject } from "./projectDeletion";
import {
  createProject,
  duplicateProject,
  importProject,
  restoreProject,
  updateProject,
} from "./projectOperations";
import { readPlan, readProject } from "./queries";
import { createQueryCache } from "./queryCache";
import { recoverDatabase } from "./recovery";
import type { Storage } from "./storageTypes";

/** Runs start-up recovery. Only one `Storage` at a time may use the same services. */
export async function openStorage(services: StorageServices): Promise<Storage> {
  const database = createDatabase(services);
  await recoverDatabase(database);

  const queryCache = createQueryCache(database);
  const enqueueTask = createKeyedQueue();
  const listeners = new Set<() => void>();
  const projectListeners = new Set<(projectId: string) => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function runWrite<Result>(projectId: string, write: () => Promise<Result>): Promise<Result> {
    return enqueueTask(projectId, async () => {
      try {
        return await write();
      } finally {
        queryCache.invalidateProject(projectId);
        projectListeners.forEach((listener) => listener(projectId));
        notifyListeners();
      }
    });
  }

  return {
    getProjectList: queryCache.getProjectList,
    getProject: (projectId) => readProject(database, projectId),
    getProjectPlans: queryCache.getProjectPlans,
    getPlan: (imageId) => readPlan(database, imageId),

    createProject(fields) {
      const id = createUuid();
      return runWrite(id, () => createProject(database, id, fields));
    },
    updateProject: (id, fields) => runWrite(id, () => updateProject(database, id, fields)),
    duplicateProject(originalId, title) {
      const id = createUuid();
      // Holding the original's queue keeps its files in place while they are copied.
      return enqueueTask(originalId, () =>
        runWrite(id, () => duplicateProject(database, originalId, { id, title })),
      );
    },
    importProject(content) {
      const id = createUuid();
      return runWrite(id, () => importProject(database, id, content));
    },
    restoreProject: (content) =>
      runWrite(content.project.id, () => restoreProject(database, content)),
    deleteProject: (id) => runWrite(id, () => deleteProject(database, id)),

    addImage: (image, files) => runWrite(image.projectId, () => addImage(database, image, files)),
    async addProcessedFiles(imageId, files) {
      const { projectId } = requirePlan(database, imageId).image;
      return enqueueTask(projectId, () => addProcessedFiles(database, imageId, files));
    },
    async updateImage(imageId, changes) {
      const { projectId } = requirePlan(database, imageId).image;
      await runWrite(projectId, () => updateImage(database, imageId, changes));
    },
    savePlan: (plan) => runWrite(plan.image.projectId, () => savePlan(database, plan)),
    deleteImage: (projectId, imageId) =>
      runWrite(projectId, () => deleteImage(database, projectId, imageId)),

    ...createPreferenceAccessors(services.keyValueStore, notifyListeners),

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    subscribeToProjectWrites(listener) {
      projectListeners.add(listener);
      return () => void projectListeners.delete(listener);
    },
  };
}
