import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";

import type { Archiver } from "../archiver";
import type { FileSystem } from "../fileSystem";

export function createNativeArchiver(fileSystem: Pick<FileSystem, "getUri">): Archiver {
  // The library strips "file://" but does not percent-decode.
  const getNativePath = (path: string) => decodeURIComponent(fileSystem.getUri(path));

  return {
    async zipDirectory(directoryPath, targetPath) {
      // Most of the bytes are images, which are compressed already.
      await zip(getNativePath(directoryPath), getNativePath(targetPath), BEST_SPEED);
    },
    async listEntries(archivePath) {
      const entries = await listContents(getNativePath(archivePath));
      return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
    },
    async extractEntries(archivePath, entryPaths, directoryPath) {
      await unzip(getNativePath(archivePath), getNativePath(directoryPath), {
        entries: entryPaths,
      });
    },
  };
}
