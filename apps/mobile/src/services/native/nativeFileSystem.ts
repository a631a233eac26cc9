import { Directory, File, Paths } from "expo-file-system";

import type { FileSystem } from "../fileSystem";

/** The library leaves `[`, `]` and `|` unescaped, which Android's `URI.create` rejects. */
function buildUri(path: string): string {
  return Paths.join(Paths.document, path).replace(/[[\]|]/g, encodeURIComponent);
}

const getFile = (path: string) => new File(buildUri(path));
const getDirectory = (path: string) => new Directory(buildUri(path));

function createParentDirectory<Entry extends File | Directory>(entry: Entry): Entry {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
  return entry;
}

/** The library's `delete` throws on a missing path. */
function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Every method but `getUri` is `async`, so that an error of a synchronous call is a rejection. */
export function createNativeFileSystem(): FileSystem {
  return {
    exists: async (path) => getFile(path).exists || getDirectory(path).exists,
    getSizeBytes: async (path) => getFile(path).size,
    getUri: (path) => getFile(path).uri,
    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    readBytes: async (path) => getFile(path).bytes(),
    readText: async (path) => getFile(path).text(),
    writeBytes: async (path, bytes) => createParentDirectory(getFile(path)).write(bytes),
    writeText: async (path, text) => createParentDirectory(getFile(path)).write(text),

    copyFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).copy(createParentDirectory(getFile(targetPath)), { overwrite: true }),
    moveFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).move(createParentDirectory(getFile(targetPath)), { overwrite: true }),
    importFile: async (sourceUri, targetPath) =>
      new File(sourceUri).move(createParentDirectory(getFile(targetPath)), { overwrite: true }),
    moveDirectory: async (sourcePath, targetPath) =>
      getDirectory(sourcePath).move(createParentDirectory(getDirectory(targetPath))),

    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),
  };
}
