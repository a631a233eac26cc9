import type { NetworkMonitor } from "../networkMonitor";
import type { Services } from "../services";
import { createHttpDownloadClient } from "./httpDownloadClient";
import type { HttpTransport } from "./httpTransport";
import { createHttpUploader } from "./httpUploader";

export type ServerServices = Pick<Services, "downloadClient" | "networkMonitor" | "uploader">;

async function rejectRequest(): Promise<never> {
  throw new Error("KERF_API_URL was not set for this build");
}

/** Always offline, so that uploads wait and use no retry. */
const UNCONFIGURED_SERVICES: ServerServices = {
  downloadClient: {
    fetchCatalogue: rejectRequest,
    listBackups: rejectRequest,
    downloadBackup: rejectRequest,
    deleteBackup: rejectRequest,
  },
  networkMonitor: { isConnected: async () => false, subscribe: () => () => {} },
  uploader: { uploadSupportRequest: rejectRequest, uploadBackup: rejectRequest },
};

export function createServerServices(
  apiUrl: string | undefined,
  transport: HttpTransport,
  networkMonitor: NetworkMonitor,
): ServerServices {
  if (apiUrl === undefined) return UNCONFIGURED_SERVICES;
  return {
    downloadClient: createHttpDownloadClient(apiUrl, transport),
    networkMonitor,
    uploader: createHttpUploader(apiUrl, transport),
  };
}
