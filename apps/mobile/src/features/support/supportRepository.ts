import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "../../services/services";
import { runDeferrable } from "../../storage/errors";
import { createRecordStore } from "../../storage/recordStore";
import { supportRequestSchema, type SupportRequest } from "./supportRequest";

/** Outside the project's directory, so that deleting a project leaves a queued request whole. */
const SNAPSHOTS_DIRECTORY = "support";

export interface SupportRequestList {
  /** Newest first. */
  requests: SupportRequest[];
  unreadableCount: number;
}

/** The stored support requests and their snapshots. */
export interface SupportRepository {
  store: StoreApi<SupportRequestList>;
  findRequest(id: string): SupportRequest | undefined;
  /** Throws if the request cannot be stored. */
  writeRequest(request: SupportRequest): void;
  removeRequest(id: string): void;
  /** Returns the path of the file. */
  writeSnapshot(id: string, pngBytes: Uint8Array): Promise<string>;
  /** Never rejects: `deleteUnusedSnapshots` deletes what is left. */
  deleteSnapshot(id: string): Promise<void>;
  /** Deletes the snapshots that no request refers to. Call it at start-up. */
  deleteUnusedSnapshots(): Promise<void>;
}

export function createSupportRepository({
  fileSystem,
  keyValueStore,
}: Pick<Services, "fileSystem" | "keyValueStore">): SupportRepository {
  const records = createRecordStore(keyValueStore, "support", supportRequestSchema);
  const ids = new Set(records.findIds(keyValueStore.listKeys()));

  function findRequest(id: string): SupportRequest | undefined {
    const record = records.read(id);
    return record.status === "ready" ? record.value : undefined;
  }

  function readList(): SupportRequestList {
    const requests = [...ids]
      .flatMap((id) => findRequest(id) ?? [])
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    return { requests, unreadableCount: ids.size - requests.length };
  }

  async function deleteSnapshot(id: string): Promise<void> {
    const directory = `${SNAPSHOTS_DIRECTORY}/${id}`;
    await runDeferrable(`deletion of ${directory}/`, () => fileSystem.deleteDirectory(directory));
  }

  const store = createStore(readList);

  return {
    store,
    findRequest,
    deleteSnapshot,
    writeRequest(request) {
      records.write(request.id, request);
      ids.add(request.id);
      store.setState(readList());
    },
    removeRequest(id) {
      records.remove(id);
      ids.delete(id);
      store.setState(readList());
    },
    async writeSnapshot(id, pngBytes) {
      const path = `${SNAPSHOTS_DIRECTORY}/${id}/snapshot.png`;
      await fileSystem.writeBytes(path, pngBytes);
      return path;
    },
    async deleteUnusedSnapshots() {
      for (const id of await fileSystem.listDirectory(SNAPSHOTS_DIRECTORY)) {
        // An unreadable record may refer to its snapshot.
        if (!ids.has(id) || findRequest(id)?.attachmentUri === null) await deleteSnapshot(id);
      }
    },
  };
}
