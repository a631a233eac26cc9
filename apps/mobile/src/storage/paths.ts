import type { PlanImage } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

export const PROJECTS_DIRECTORY = "projects";
export const STAGING_DIRECTORY = "staging";
export const TRASH_DIRECTORY = "trash";
/** Files handed to the share sheet. Emptied at start-up. */
export const EXPORTS_DIRECTORY = "exports";
/** Intermediate files. Emptied at start-up. */
export const TEMPORARY_DIRECTORY = "temporary";
/** Holds the JSON copies, inside a project's directory. */
export const RECORDS_DIRECTORY_NAME = "records";

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

/** `fileUri` is relative to the project's directory, as in `PlanImage.processedUri`. */
export function getProjectFilePath(projectId: string, fileUri: string): string {
  return `${getProjectDirectory(projectId)}/${fileUri}`;
}

/** Returns an unused path in the temporary directory. `extension` has no leading dot. */
export function createTemporaryPath(extension: string): string {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}.${extension}`;
}

export function getImageFileUris(image: PlanImage): string[] {
  return [image.sourceUri, image.processedUri, image.thumbnailUri];
}
