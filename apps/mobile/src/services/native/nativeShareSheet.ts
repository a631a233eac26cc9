import { shareAsync } from "expo-sharing";

import type { FileSystem } from "../fileSystem";
import type { ShareSheet } from "../shareSheet";

export function createNativeShareSheet(fileSystem: Pick<FileSystem, "getUri">): ShareSheet {
  return {
    shareFile: ({ path, mimeType, anchor }) =>
      shareAsync(fileSystem.getUri(path), { mimeType, anchor }),
  };
}
