import { File } from "expo-file-system";
import { fetch } from "expo/fetch";

import type { FileSystem } from "../fileSystem";
import type { HttpTransport } from "../http/httpTransport";

/** expo/fetch buffers a body in memory, so archives are streamed by expo-file-system. */
export function createNativeHttpTransport(fileSystem: Pick<FileSystem, "getUri">): HttpTransport {
  const getFile = (path: string) => new File(fileSystem.getUri(path));

  return {
    fetch,
    createPngPart: async (path) => getFile(path),
    async putFile({ url, headers, signal }, sourcePath) {
      // A background session of iOS waits for a connection instead of failing.
      const { status, body } = await getFile(sourcePath).upload(url, {
        httpMethod: "PUT",
        sessionType: "foreground",
        headers,
        signal,
      });
      return { status, body };
    },
    async downloadFile({ url, headers, signal }, targetPath) {
      const target = getFile(targetPath);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(url, target, { headers, signal, idempotent: true });
    },
  };
}
