import type { Plan, PlanImage } from "@kerf/planning";

import type { PreferenceName, Preferences } from "./preferences";
import type { Project, ProjectFields, ProjectSummary } from "./projectSchema";

export type ReadResult<Value> =
  | { status: "ready"; value: Value }
  | { status: "missing" }
  /** `newer`: a later version of the app wrote the record. */
  | { status: "unreadable"; reason: "corrupt" | "newer" };

export interface ProjectList {
  /** Last edited first. */
  projects: ProjectSummary[];
  unreadableProjectIds: string[];
}

export interface ProjectPlans {
  /** In order of addition. */
  plans: Plan[];
  unreadableImageIds: string[];
}

/** A whole project from outside storage. */
export interface ProjectContent {
  project: Project;
  plans: Plan[];
  /** Holds the files that the plans name. They are moved out of it. */
  filesDirectory: string;
}

export type NewImage = Omit<
  PlanImage,
  "id" | "createdAt" | "registrations" | "sourceUri" | "processedUri" | "thumbnailUri"
>;

/** Distinct files, by paths relative to the document directory: see `createTemporaryPath`. */
export interface ProcessedFiles {
  processedPath: string;
  thumbnailPath: string;
}

export interface NewImageFiles extends ProcessedFiles {
  sourcePath: string;
}

export type ProcessedFileUris = Pick<PlanImage, "processedUri" | "thumbnailUri">;

export type ImageChanges = Partial<Pick<PlanImage, "name" | "phase" | "limbSide">>;

/**
 * A read returns the same object until its data changes. Writes to one project run in call order.
 * A write resolves if its change is stored and rejects if it is not, so it is safe to retry.
 */
export interface Storage {
  getProjectList(): ProjectList;
  getProject(projectId: string): ReadResult<Project>;
  getProjectPlans(projectId: string): ReadResult<ProjectPlans>;
  getPlan(imageId: string): ReadResult<Plan>;

  createProject(fields: ProjectFields): Promise<Project>;
  updateProject(projectId: string, fields: ProjectFields): Promise<Project>;
  /** The duplicate has new ids and its own copies of the readable images. */
  duplicateProject(projectId: string, title: string): Promise<Project>;
  /** Adds `content` as a new project, with new ids. */
  importProject(content: ProjectContent): Promise<Project>;
  /** Adds `content` with its own ids. Rejects if one of them is in use. */
  restoreProject(content: ProjectContent): Promise<Project>;
  /** Also deletes an unreadable project. */
  deleteProject(projectId: string): Promise<void>;

  /** Copies `files` into the project; the caller deletes the originals. */
  addImage(image: NewImage, files: NewImageFiles): Promise<Plan>;
  /** Copies `files` into the project under new names. Start-up deletes them unless a plan uses them. */
  addProcessedFiles(imageId: string, files: ProcessedFiles): Promise<ProcessedFileUris>;
  updateImage(imageId: string, changes: ImageChanges): Promise<void>;
  /** Rejects with `MissingRecordError` if the image was deleted. */
  savePlan(plan: Plan): Promise<void>;
  /** Also deletes an unreadable image. */
  deleteImage(projectId: string, imageId: string): Promise<void>;

  getPreference<Name extends PreferenceName>(name: Name): Preferences[Name];
  /** Synchronous; throws if the value cannot be stored. */
  setPreference<Name extends PreferenceName>(name: Name, value: Preferences[Name]): void;

  /** Calls `listener` after every write. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Calls `listener`, which must not throw, after every write to a project or its deletion. */
  subscribeToProjectWrites(listener: (projectId: string) => void): () => void;
}
