import type { FileSystem } from "../../apps/mobile/src/services/fileSystem";
import { createWriteFaults, type WriteFaults } from "./writeFaults";

const DOCUMENT_DIRECTORY_URI = "file:///documents/";

type DirectoryNode = Map<string, DirectoryNode | Uint8Array>;

export interface FakeFileSystem extends FileSystem {
  faults: WriteFaults;
  /** Returns the path of every file under the document directory, sorted. */
  listFilePaths(): string[];
  /** Adds a file outside the document directory, as a picker does, and returns its URI. */
  createCacheFile(bytes: Uint8Array, extension: string): string;
  /** Reads a URI that `getUri` or `createCacheFile` returned. */
  readUri(uri: string): Uint8Array;
}

function collectFilePaths(directory: DirectoryNode, prefix: string): string[] {
  return [...directory].flatMap(([name, node]) =>
    node instanceof Map ? collectFilePaths(node, `${prefix}${name}/`) : [prefix + name],
  );
}

/**
 * As on a phone, a failed write leaves a truncated file, a failed move has already deleted its
 * target, and a failed recursive deletion stops partway.
 */
export function createFakeFileSystem(faults = createWriteFaults()): FakeFileSystem {
  const root: DirectoryNode = new Map();
  const cacheFiles = new Map<string, Uint8Array>();
  let cacheFileCount = 0;

  function findNode(names: string[]): DirectoryNode | Uint8Array | undefined {
    let node: DirectoryNode | Uint8Array | undefined = root;
    for (const name of names) node = node instanceof Map ? node.get(name) : undefined;
    return node;
  }

  const getNode = (path: string) => findNode(path.split("/"));
  const getName = (path: string) => path.slice(path.lastIndexOf("/") + 1);

  function setNode(path: string, node: DirectoryNode | Uint8Array): void {
    let directory = root;
    for (const name of path.split("/").slice(0, -1)) {
      const child: DirectoryNode | Uint8Array = directory.get(name) ?? new Map();
      if (!(child instanceof Map)) throw new Error(`${name} in ${path} is not a directory`);
      directory.set(name, child);
      directory = child;
    }
    directory.set(getName(path), node);
  }

  function removeNode(path: string): void {
    const parent = findNode(path.split("/").slice(0, -1));
    if (parent instanceof Map) parent.delete(getName(path));
  }

  function readFile(path: string): Uint8Array {
    const node = getNode(path);
    if (node === undefined || node instanceof Map) throw new Error(`No file at ${path}`);
    return node;
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    faults.checkWrite(path);
    setNode(path, bytes.slice(0, Math.floor(bytes.length / 2)));
    faults.checkWrite(path);
    setNode(path, bytes.slice());
  }

  function deleteFile(path: string): void {
    if (getNode(path) === undefined || getNode(path) instanceof Map) return;
    faults.checkWrite(path);
    removeNode(path);
  }

  function moveFile(sourcePath: string, targetPath: string): void {
    const bytes = readFile(sourcePath);
    deleteFile(targetPath);
    faults.checkWrite(targetPath);
    setNode(targetPath, bytes);
    removeNode(sourcePath);
  }

  function readUri(uri: string): Uint8Array {
    return cacheFiles.get(uri) ?? readFile(uri.replace(DOCUMENT_DIRECTORY_URI, ""));
  }

  return {
    faults,
    readUri,
    listFilePaths: () => collectFilePaths(root, "").sort(),
    createCacheFile(bytes, extension) {
      cacheFileCount += 1;
      const uri = `file:///cache/${cacheFileCount}.${extension}`;
      cacheFiles.set(uri, bytes);
      return uri;
    },

    exists: async (path) => getNode(path) !== undefined,
    getSizeBytes: async (path) => readFile(path).length,
    getUri: (path) => DOCUMENT_DIRECTORY_URI + path,
    async listDirectory(path) {
      const node = getNode(path);
      return node instanceof Map ? [...node.keys()] : [];
    },

    readBytes: async (path) => readFile(path).slice(),
    readText: async (path) => new TextDecoder().decode(readFile(path)),
    writeBytes: async (path, bytes) => writeFile(path, Uint8Array.from(bytes)),
    writeText: async (path, text) => writeFile(path, new TextEncoder().encode(text)),

    copyFile: async (sourcePath, targetPath) => writeFile(targetPath, readFile(sourcePath)),
    moveFile: async (sourcePath, targetPath) => moveFile(sourcePath, targetPath),
    async importFile(sourceUri, targetPath) {
      const bytes = cacheFiles.get(sourceUri);
      if (bytes === undefined) {
        return moveFile(sourceUri.replace(DOCUMENT_DIRECTORY_URI, ""), targetPath);
      }
      writeFile(targetPath, Uint8Array.from(bytes));
      cacheFiles.delete(sourceUri);
    },
    async moveDirectory(sourcePath, targetPath) {
      const node = getNode(sourcePath);
      if (!(node instanceof Map)) throw new Error(`No directory at ${sourcePath}`);
      if (getNode(targetPath) !== undefined) throw new Error(`${targetPath} already exists`);
      faults.checkWrite(targetPath);
      setNode(targetPath, node);
      removeNode(sourcePath);
    },

    deleteFile: async (path) => deleteFile(path),
    async deleteDirectory(path) {
      const node = getNode(path);
      if (!(node instanceof Map)) return;
      collectFilePaths(node, `${path}/`).forEach(deleteFile);
      removeNode(path);
    },
  };
}
