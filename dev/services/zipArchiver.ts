import { unzipSync, zipSync } from "fflate";

import type { ArchiveEntry, Archiver } from "../../apps/mobile/src/services/archiver";
import type { FileSystem } from "../../apps/mobile/src/services/fileSystem";

/** Makes real zip files in memory, for the preview and the tests. */
export function createZipArchiver(fileSystem: FileSystem): Archiver {
  /** In both stand-in file systems, a path with no children is a file. */
  async function readFiles(path: string, entryPath: string): Promise<[string, Uint8Array][]> {
    const names = await fileSystem.listDirectory(path);
    if (names.length === 0) return [[entryPath, await fileSystem.readBytes(path)]];
    const children = names.map((name) =>
      readFiles(`${path}/${name}`, entryPath === "" ? name : `${entryPath}/${name}`),
    );
    return (await Promise.all(children)).flat();
  }

  return {
    async zipDirectory(directoryPath, targetPath) {
      const files = Object.fromEntries(await readFiles(directoryPath, ""));
      await fileSystem.writeBytes(targetPath, zipSync(files, { level: 1 }));
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith("/") });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archivePath, entryPaths, directoryPath) {
      const files = unzipSync(await fileSystem.readBytes(archivePath), {
        filter: ({ name }) => entryPaths.includes(name),
      });
      for (const [entryPath, bytes] of Object.entries(files)) {
        await fileSystem.writeBytes(`${directoryPath}/${entryPath}`, bytes);
      }
    },
  };
}
