import { createStore, entries, promisifyRequest } from "idb-keyval";

import type { FileSystem } from "../../../apps/mobile/src/services/fileSystem";
import { checkWriteAllowed, storageControls } from "./storageControls";

/** A URL that fails to load, like the `file://` URI of a missing file. */
const MISSING_FILE_URL = "blob:missing";

const MIME_TYPES: Record<string, string> = {
  jpeg: "image/jpeg",
  jpg: "image/jpeg",
  png: "image/png",
};

/** The new content of each path; null deletes the file. */
type FileChanges = [path: string, content: Blob | null][];

/**
 * Keeps one blob per file in IndexedDB; a directory exists while it holds a file. The blob handles
 * are loaded first, because `getUri` is synchronous.
 */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const runTransaction = createStore("kerf", "files");
  const files = new Map(await entries<string, Blob>(runTransaction));
  const objectUrls = new Map<string, string>();
  storageControls.listFilePaths = () => [...files.keys()].sort();

  function getBlob(path: string): Blob {
    const blob = files.get(path);
    if (blob === undefined) throw new Error(`No file at ${path}`);
    return blob;
  }

  const findPathsUnder = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  async function applyChanges(changes: FileChanges): Promise<void> {
    for (const [path] of changes) checkWriteAllowed(path);
    await runTransaction("readwrite", (store) => {
      for (const [path, blob] of changes) {
        if (blob === null) store.delete(path);
        else store.put(blob, path);
      }
      return promisifyRequest(store.transaction);
    });

    for (const [path, blob] of changes) {
      if (blob === null) files.delete(path);
      else files.set(path, blob);
      const objectUrl = objectUrls.get(path);
      if (objectUrl !== undefined) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(path);
    }
  }

  // The content is read into memory: a blob from IndexedDB is unreadable once its entry is deleted.
  async function createBlob(path: string, content: BlobPart): Promise<Blob> {
    const bytes = await new Blob([content]).arrayBuffer();
    return new Blob([bytes], { type: MIME_TYPES[path.slice(path.lastIndexOf(".") + 1)] });
  }

  async function writeFile(path: string, content: BlobPart): Promise<void> {
    await applyChanges([[path, await createBlob(path, content)]]);
  }

  async function buildMove(sourcePath: string, targetPath: string): Promise<FileChanges> {
    return [
      [sourcePath, null],
      [targetPath, await createBlob(targetPath, getBlob(sourcePath))],
    ];
  }

  return {
    exists: async (path) => files.has(path) || findPathsUnder(path).length > 0,
    getSizeBytes: async (path) => getBlob(path).size,
    getUri(path) {
      if (!files.has(path)) return MISSING_FILE_URL;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(getBlob(path));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async listDirectory(directory) {
      const getChildName = (path: string) => path.slice(directory.length + 1).replace(/\/.*/, "");
      return [...new Set(findPathsUnder(directory).map(getChildName))];
    },

    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    readText: async (path) => getBlob(path).text(),
    writeBytes: (path, bytes) => writeFile(path, bytes.slice()),
    writeText: writeFile,

    copyFile: async (sourcePath, targetPath) => writeFile(targetPath, getBlob(sourcePath)),
    moveFile: async (sourcePath, targetPath) =>
      applyChanges(await buildMove(sourcePath, targetPath)),
    async importFile(sourceUri, targetPath) {
      await writeFile(targetPath, await (await fetch(sourceUri)).blob());
      URL.revokeObjectURL(sourceUri);
    },
    async moveDirectory(sourcePath, targetPath) {
      const moves = findPathsUnder(sourcePath).map((path) =>
        buildMove(path, targetPath + path.slice(sourcePath.length)),
      );
      await applyChanges((await Promise.all(moves)).flat());
    },

    deleteFile: (path) => applyChanges([[path, null]]),
    deleteDirectory: (directory) =>
      applyChanges(findPathsUnder(directory).map((path) => [path, null])),
  };
}
