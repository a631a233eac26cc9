import type { ShareRequest, ShareSheet } from "../../apps/mobile/src/services/shareSheet";

export interface FakeShareSheet extends ShareSheet {
  requests: ShareRequest[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const requests: ShareRequest[] = [];
  return {
    requests,
    async shareFile(request) {
      requests.push(request);
    },
  };
}
