import { planSchema, type Plan } from "@kerf/planning";
import { z } from "zod";

import type { FileSystem } from "../services/fileSystem";
import type { KeyValueStore } from "../services/keyValueStore";
import { indexEntrySchema, projectSchema, type IndexEntry, type Project } from "./projectSchema";
import { createRecordStore, type RecordStore } from "./recordStore";

export interface StorageServices {
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
}

/** The state that the modules of this directory share. Only `plans` is keyed by image id. */
export interface Database extends StorageServices {
  projects: RecordStore<Project>;
  imageLists: RecordStore<string[]>;
  plans: RecordStore<Plan>;
  index: RecordStore<IndexEntry>;
  /** Present from the start of a write until the index and the JSON copies match the records. */
  pendingMarkers: RecordStore<true>;
  /** Present while a project's directory may hold files that no plan refers to. */
  cleanupMarkers: RecordStore<true>;
  /** Present while a project and its images change their limb side, which takes several writes. */
  limbSideMarkers: RecordStore<true>;
  /** Projects that read as missing although some of their keys may remain. */
  deletedProjectIds: Set<string>;
}

export function createDatabase({ fileSystem, keyValueStore }: StorageServices): Database {
  return {
    fileSystem,
    keyValueStore,
    projects: createRecordStore(keyValueStore, "project", projectSchema),
    imageLists: createRecordStore(keyValueStore, "images", z.array(z.uuid())),
    plans: createRecordStore(keyValueStore, "image", planSchema),
    index: createRecordStore(keyValueStore, "index", indexEntrySchema),
    pendingMarkers: createRecordStore(keyValueStore, "pending", z.literal(true)),
    cleanupMarkers: createRecordStore(keyValueStore, "cleanup", z.literal(true)),
    limbSideMarkers: createRecordStore(keyValueStore, "limbSide", z.literal(true)),
    deletedProjectIds: new Set(),
  };
}

export function isWritePending(database: Database, projectId: string): boolean {
  return database.pendingMarkers.read(projectId).status !== "missing";
}
