import type { BackupSummary, ErrorCode, SupportFields } from "@kerf/shared";

import type { ServerResponse } from "../../apps/mobile/src/services/uploader";

export interface FakeSupportRequest extends SupportFields {
  idempotencyKey: string;
  snapshot?: Uint8Array;
}

export interface FakeBackup extends BackupSummary {
  archive: Uint8Array;
}

/** The state behind the fake clients. The clients of several phones can share one. */
export interface FakeServer {
  /** One for each idempotency key. */
  supportRequests: FakeSupportRequest[];
  /** The client method of every request that arrived, whatever its result. */
  requestLog: string[];
  /** Null until one is published; the app's own catalogue is then the latest. */
  catalogue: { body: string; entityTag: string } | null;
  /** Returns the live backups of `backupKey`, by project id. */
  getBackups(backupKey: string): Map<string, FakeBackup>;
  /** Does not validate, so that a test can publish an invalid catalogue. */
  publishCatalogue(catalogue: unknown): void;

  /** Handles requests normally, including those that hang. This is the initial mode. */
  answer(): void;
  /** Refuses requests, including those that hang. */
  fail(status: number, code?: ErrorCode): void;
  /** Holds requests until they are aborted, or until `answer` or `fail` is called. */
  hang(): void;
  /** For the clients. Resolves with the refusal of the current mode, or null to go ahead. */
  admitRequest(methodName: string, signal: AbortSignal): Promise<ServerResponse | null>;
}

export function createFakeServer(): FakeServer {
  const backupsByKey = new Map<string, Map<string, FakeBackup>>();
  const heldRequests: (() => void)[] = [];
  let refusal: ServerResponse | null = null;
  let isHanging = false;
  let publicationCount = 0;

  function resumeRequests(nextRefusal: ServerResponse | null): void {
    refusal = nextRefusal;
    isHanging = false;
    for (const resume of heldRequests.splice(0)) resume();
  }

  function holdRequest(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      heldRequests.push(resolve);
      signal.addEventListener("abort", () => resolve());
    });
  }

  const server: FakeServer = {
    supportRequests: [],
    requestLog: [],
    catalogue: null,
    getBackups(backupKey) {
      const backups = backupsByKey.get(backupKey) ?? new Map<string, FakeBackup>();
      backupsByKey.set(backupKey, backups);
      return backups;
    },
    publishCatalogue(catalogue) {
      publicationCount += 1;
      server.catalogue = { body: JSON.stringify(catalogue), entityTag: `"${publicationCount}"` };
    },
    answer: () => resumeRequests(null),
    fail(status, code = status < 500 ? "invalidRequest" : "unavailable") {
      resumeRequests({ status, body: JSON.stringify({ code, message: `Status ${status}` }) });
    },
    hang() {
      isHanging = true;
    },
    async admitRequest(methodName, signal) {
      server.requestLog.push(methodName);
      if (isHanging && !signal.aborted) await holdRequest(signal);
      if (signal.aborted) throw new Error(`${methodName} was aborted`);
      return refusal;
    },
  };
  return server;
}
