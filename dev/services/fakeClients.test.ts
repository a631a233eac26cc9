import { expect, it, vi } from "vitest";

import { createFakeFileSystem } from "../testing/fakeFileSystem";
import { createFakeNetworkMonitor } from "../testing/fakeNetworkMonitor";
import { createFakeClients } from "./fakeClients";
import { createFakeServer } from "./fakeServer";

const SUPPORT_UPLOAD = { message: "Which plate?", idempotencyKey: "request-1" };
const { signal } = new AbortController();

function createFixture() {
  const server = createFakeServer();
  const fileSystem = createFakeFileSystem();
  const networkMonitor = createFakeNetworkMonitor();
  const clients = createFakeClients(server, fileSystem, networkMonitor);
  return { server, fileSystem, networkMonitor, ...clients };
}

it("stores a repeated support request once", async () => {
  const { server, uploader } = createFixture();
  await uploader.uploadSupportRequest(SUPPORT_UPLOAD, signal);
  await uploader.uploadSupportRequest(SUPPORT_UPLOAD, signal);
  expect(server.supportRequests).toEqual([SUPPORT_UPLOAD]);
});

it("keeps the backups of different keys apart", async () => {
  const { fileSystem, uploader, downloadClient } = createFixture();
  await fileSystem.writeText("a.zip", "archive");
  const upload = { projectId: "1", title: "Bella", backupKey: "FIRST", archivePath: "a.zip" };
  await uploader.uploadBackup(upload, signal);
  expect((await downloadClient.listBackups("SECOND", signal)).body).toBe('{"backups":[]}');
});

it("fails with the chosen status", async () => {
  const { server, uploader } = createFixture();
  server.fail(503);
  expect((await uploader.uploadSupportRequest(SUPPORT_UPLOAD, signal)).status).toBe(503);
});

it("hangs until the request is aborted", async () => {
  const { server, uploader } = createFixture();
  const controller = new AbortController();
  server.hang();
  const response = uploader.uploadSupportRequest(SUPPORT_UPLOAD, controller.signal);
  await vi.waitUntil(() => server.requestLog.length === 1);
  controller.abort();
  await expect(response).rejects.toThrow("aborted");
});

it("rejects while offline", async () => {
  const { networkMonitor, uploader } = createFixture();
  networkMonitor.setConnected(false);
  await expect(uploader.uploadSupportRequest(SUPPORT_UPLOAD, signal)).rejects.toThrow("no network");
});
