import { v4 as createUuid } from "uuid";
import type { StoreApi } from "zustand/vanilla";

import { i18n } from "../../i18n";
import type { Services } from "../../services/services";
import { runDeferrable } from "../../storage/errors";
import { getJobKey, type UploadQueue } from "../uploadQueue/uploadQueue";
import { buildMailtoUrl } from "./mailtoUrl";
import { createSupportRepository, type SupportRequestList } from "./supportRepository";
import {
  createDraftRequest,
  isAwaitingUpload,
  type SupportDraft,
  type SupportRequest,
} from "./supportRequest";
import { createSupportUploadHandler } from "./supportUploadHandler";

/** Moves support requests between their statuses. A method throws if it cannot store its change. */
export interface SupportOutbox {
  store: StoreApi<SupportRequestList>;
  /** Removes the draft if its message is blank. Does nothing once the request has left `draft`. */
  saveDraft(id: string, draft: SupportDraft): void;
  queueUpload(id: string, draft: SupportDraft, snapshotBytes: Uint8Array | null): Promise<void>;
  /** Rejects, and leaves the request a draft, if no mail app opens. */
  openInMailApp(id: string, draft: SupportDraft, supportChannel: string): Promise<void>;
  confirmMailSent(request: SupportRequest): void;
  retryUpload(request: SupportRequest): void;
  /** Returns the draft's id, which is new because the server may hold the old idempotency key. */
  convertToDraft(request: SupportRequest): Promise<string>;
  deleteRequest(id: string): Promise<void>;
  /** Uploads queued requests until the returned function is called. */
  start(): () => void;
}

export function createSupportOutbox(
  services: Pick<Services, "fileSystem" | "keyValueStore" | "linkOpener" | "uploader">,
  queue: UploadQueue,
): SupportOutbox {
  const repository = createSupportRepository(services);

  function enqueueRequest(request: SupportRequest): void {
    repository.writeRequest({ ...request, status: "queued", failure: null });
    queue.enqueue("support", request.id);
  }

  async function deleteRequest(id: string): Promise<void> {
    repository.removeRequest(id);
    queue.cancel("support", id);
    await repository.deleteSnapshot(id);
  }

  /** The app can stop between storing a request and storing its job. */
  function enqueueRequestsWithoutJob(): void {
    const { jobs } = queue.store.getState();
    for (const { id } of repository.store.getState().requests.filter(isAwaitingUpload)) {
      if (!jobs.has(getJobKey("support", id))) queue.enqueue("support", id);
    }
  }

  return {
    store: repository.store,
    deleteRequest,
    retryUpload: enqueueRequest,
    saveDraft(id, draft) {
      const storedRequest = repository.findRequest(id);
      if (storedRequest !== undefined && storedRequest.status !== "draft") return;
      if (draft.message.trim() === "") repository.removeRequest(id);
      else repository.writeRequest(createDraftRequest(id, draft));
    },
    async queueUpload(id, draft, snapshotBytes) {
      const attachmentUri = snapshotBytes && (await repository.writeSnapshot(id, snapshotBytes));
      const snapshotImageId = snapshotBytes && draft.snapshotImageId;
      enqueueRequest({ ...createDraftRequest(id, draft), attachmentUri, snapshotImageId });
    },
    async openInMailApp(id, draft, supportChannel) {
      const subject = i18n.t("support.mail.subject");
      await services.linkOpener.openUrl(
        buildMailtoUrl({ recipient: supportChannel, subject, body: draft.message }),
      );
      const request = createDraftRequest(id, { ...draft, snapshotImageId: null });
      repository.writeRequest({ ...request, status: "queued", transport: "mail" });
    },
    confirmMailSent(request) {
      repository.writeRequest({ ...request, status: "sent" });
    },
    async convertToDraft(request) {
      const draftId = createUuid();
      repository.writeRequest(createDraftRequest(draftId, request));
      await deleteRequest(request.id);
      return draftId;
    },
    start() {
      void runDeferrable("enqueueing of support requests", async () => enqueueRequestsWithoutJob());
      void runDeferrable("deletion of unused snapshots", repository.deleteUnusedSnapshots);
      return queue.registerHandler(
        "support",
        createSupportUploadHandler(repository, services.uploader),
      );
    },
  };
}
