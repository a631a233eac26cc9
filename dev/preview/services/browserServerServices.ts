import type { FileSystem } from "../../../apps/mobile/src/services/fileSystem";
import {
  createServerServices,
  type ServerServices,
} from "../../../apps/mobile/src/services/http/createServerServices";
import type { NetworkMonitor } from "../../../apps/mobile/src/services/networkMonitor";
import { createFakeClients } from "../../services/fakeClients";
import { createFakeServer } from "../../services/fakeServer";
import { createFetchTransport } from "../../services/fetchTransport";

declare global {
  /** Set by an end-to-end test that starts a server of its own. */
  var kerfApiUrl: string | undefined;
}

const networkMonitor: NetworkMonitor = {
  isConnected: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener("online", () => listener(true), { signal });
    window.addEventListener("offline", () => listener(false), { signal });
    return () => controller.abort();
  },
};

/** Uses the real server if the preview has its address, and else a fake that a reload empties. */
export function createBrowserServerServices(fileSystem: FileSystem): ServerServices {
  const apiUrl = globalThis.kerfApiUrl ?? process.env.EXPO_PUBLIC_PREVIEW_API_URL;
  if (apiUrl) return createServerServices(apiUrl, createFetchTransport(fileSystem), networkMonitor);
  return { ...createFakeClients(createFakeServer(), fileSystem, networkMonitor), networkMonitor };
}
