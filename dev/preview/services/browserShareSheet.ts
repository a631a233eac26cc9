import type { FileSystem } from "../../../apps/mobile/src/services/fileSystem";
import type { ShareSheet } from "../../../apps/mobile/src/services/shareSheet";

/** Downloads the file under the name that a recipient would see. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFile({ path }) {
      const link = document.createElement("a");
      link.href = fileSystem.getUri(path);
      link.download = path.slice(path.lastIndexOf("/") + 1);
      link.click();
    },
  };
}
