import { createFakeServices } from "../../../../../dev/testing/createFakeServices";
import { createUploadQueue } from "../uploadQueue/uploadQueue";
import { createSupportOutbox } from "./supportOutbox";

const REQUEST_ID = "6f1c0c0e-58c4-4d0b-9d57-1f6a3f0a7b11";
const SUPPORT_CHANNEL = "help@kerf.example";
const SNAPSHOT_BYTES = Uint8Array.of(1, 2, 3);
const DRAFT = {
  projectId: null,
  message: "Which plate?",
  replyTo: "",
  snapshotImageId: null,
  isAnonymous: true,
};

const flushUploads = () => jest.advanceTimersByTimeAsync(0);

function startOutbox(services = createFakeServices()) {
  const queue = createUploadQueue(services);
  const outbox = createSupportOutbox(services, queue);
  outbox.start();
  const stopQueue = queue.start();

  function getRequest() {
    const [request] = outbox.store.getState().requests;
    if (request === undefined) throw new Error("requests is empty");
    return request;
  }
  return { ...services, services, outbox, stopQueue, getRequest };
}

async function sendRequest(services = createFakeServices()) {
  const context = startOutbox(services);
  await context.outbox.queueUpload(REQUEST_ID, DRAFT, SNAPSHOT_BYTES);
  await flushUploads();
  return context;
}

function sendOfflineRequest() {
  const services = createFakeServices();
  services.networkMonitor.setConnected(false);
  return sendRequest(services);
}

function sendRefusedRequest() {
  const services = createFakeServices();
  services.server.fail(413, "snapshotTooLarge");
  return sendRequest(services);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("uploads the message and snapshot under the request's id", async () => {
  const { server } = await sendRequest();

  expect(server.supportRequests).toEqual([
    { idempotencyKey: REQUEST_ID, message: "Which plate?", snapshot: SNAPSHOT_BYTES },
  ]);
});

it("stores the remote path of a sent request", async () => {
  const { getRequest } = await sendRequest();

  expect(getRequest()).toMatchObject({ status: "sent", remotePath: `support/${REQUEST_ID}` });
});

it("deletes the snapshot of a sent request", async () => {
  const { fileSystem } = await sendRequest();

  expect(await fileSystem.listDirectory("support")).toEqual([]);
});

it("stores the reason for a refusal", async () => {
  const { getRequest } = await sendRefusedRequest();

  expect(getRequest()).toMatchObject({ status: "failed", failure: "snapshotTooLarge" });
});

it("retries a refused request with its snapshot", async () => {
  const { outbox, server, getRequest } = await sendRefusedRequest();
  server.answer();

  outbox.retryUpload(getRequest());
  await flushUploads();

  expect(server.supportRequests[0]?.snapshot).toEqual(SNAPSHOT_BYTES);
});

it("replaces a refused request by a draft with a new id", async () => {
  const { outbox, getRequest } = await sendRefusedRequest();

  await outbox.convertToDraft(getRequest());

  expect(outbox.store.getState().requests).toMatchObject([
    { ...DRAFT, status: "draft", id: expect.not.stringContaining(REQUEST_ID) },
  ]);
});

it("does not upload a deleted request", async () => {
  const { outbox, networkMonitor, server } = await sendOfflineRequest();

  await outbox.deleteRequest(REQUEST_ID);
  networkMonitor.setConnected(true);
  await flushUploads();

  expect(server.requestLog).toEqual([]);
});

it("deletes the snapshot of a deleted request", async () => {
  const { outbox, fileSystem } = await sendOfflineRequest();

  await outbox.deleteRequest(REQUEST_ID);

  expect(await fileSystem.listDirectory("support")).toEqual([]);
});

it("uploads a queued request that has no job at start-up", async () => {
  const { services, stopQueue } = await sendOfflineRequest();
  stopQueue();
  services.keyValueStore.removeKey(`upload:support:${REQUEST_ID}`);
  services.networkMonitor.setConnected(true);

  const { getRequest } = startOutbox(services);
  await flushUploads();

  expect(getRequest().status).toBe("sent");
});

it("deletes only unreferenced snapshots at start-up", async () => {
  const { services, fileSystem } = await sendOfflineRequest();
  await fileSystem.writeBytes("support/unreferenced/snapshot.png", SNAPSHOT_BYTES);

  startOutbox(services);
  await flushUploads();

  expect(await fileSystem.listDirectory("support")).toEqual([REQUEST_ID]);
});

it("counts an unreadable record", () => {
  const services = createFakeServices();
  services.keyValueStore.setString(`support:${REQUEST_ID}`, "{");

  expect(startOutbox(services).outbox.store.getState().unreadableCount).toBe(1);
});

it("removes a draft whose message becomes blank", () => {
  const { outbox } = startOutbox();
  outbox.saveDraft(REQUEST_ID, DRAFT);

  outbox.saveDraft(REQUEST_ID, { ...DRAFT, message: " " });

  expect(outbox.store.getState().requests).toEqual([]);
});

it("does not overwrite a queued request with a draft", async () => {
  const { outbox, getRequest } = await sendOfflineRequest();

  outbox.saveDraft(REQUEST_ID, DRAFT);

  expect(getRequest().status).toBe("queued");
});

it("encodes the message in the mailto link", async () => {
  const { outbox, linkOpener } = startOutbox();

  await outbox.openInMailApp(REQUEST_ID, { ...DRAFT, message: "5°\n&cc=x" }, SUPPORT_CHANNEL);

  expect(linkOpener.openedUrls).toEqual([
    "mailto:help@kerf.example?subject=Kerf%20planning%20support&body=5%C2%B0%0D%0A%26cc%3Dx",
  ]);
});

it("does not upload a mail request, even after a restart", async () => {
  const { outbox, services } = startOutbox();
  await outbox.openInMailApp(REQUEST_ID, DRAFT, SUPPORT_CHANNEL);

  startOutbox(services);
  await flushUploads();

  expect(services.server.requestLog).toEqual([]);
});
