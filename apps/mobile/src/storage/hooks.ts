import type { Plan } from "@kerf/planning";
import { useMemo, useSyncExternalStore } from "react";

import { useServices } from "../services/ServicesContext";
import { getProjectFilePath } from "./paths";
import type { PreferenceName, Preferences } from "./preferences";
import type { Project } from "./projectSchema";
import { useStorage } from "./StorageProvider";
import type { ProjectList, ProjectPlans, ReadResult, Storage } from "./storageTypes";

function useStorageQuery<Result>(query: (storage: Storage) => Result): Result {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribe, () => query(storage));
}

export function useProjectList(): ProjectList {
  return useStorageQuery((storage) => storage.getProjectList());
}

export function useProject(projectId: string): ReadResult<Project> {
  return useStorageQuery((storage) => storage.getProject(projectId));
}

export function useProjectPlans(projectId: string): ReadResult<ProjectPlans> {
  return useStorageQuery((storage) => storage.getProjectPlans(projectId));
}

export function usePlan(imageId: string): ReadResult<Plan> {
  return useStorageQuery((storage) => storage.getPlan(imageId));
}

/** Change the value with `useStorage().setPreference`. */
export function usePreference<Name extends PreferenceName>(name: Name): Preferences[Name] {
  return useStorageQuery((storage) => storage.getPreference(name));
}

/** Returns a loadable URI for `fileUri`, a path relative to the project's directory. */
export function useProjectFileUri(projectId: string, fileUri: string | null): string | null {
  const { fileSystem } = useServices();
  return useMemo(
    () => (fileUri === null ? null : fileSystem.getUri(getProjectFilePath(projectId, fileUri))),
    [fileSystem, projectId, fileUri],
  );
}
