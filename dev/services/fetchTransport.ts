import type { FileSystem } from "../../apps/mobile/src/services/fileSystem";
import { readResponse } from "../../apps/mobile/src/services/http/httpMessages";
import type { HttpTransport } from "../../apps/mobile/src/services/http/httpTransport";

/** The standard `fetch`, for the preview and Node. It holds whole files in memory. */
export function createFetchTransport(fileSystem: FileSystem): HttpTransport {
  const readBytes = async (path: string) => new Uint8Array(await fileSystem.readBytes(path));

  return {
    fetch: (url, options) => fetch(url, options),
    createPngPart: async (path) => new Blob([await readBytes(path)], { type: "image/png" }),
    async putFile({ url, headers, signal }, sourcePath) {
      const body = await readBytes(sourcePath);
      return readResponse(await fetch(url, { method: "PUT", headers, body, signal }));
    },
    async downloadFile({ url, headers, signal }, targetPath) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      await fileSystem.writeBytes(targetPath, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
