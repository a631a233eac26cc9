import { randomBytes, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { strToU8, zipSync } from "fflate";
import { PNG } from "pngjs";
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";

import { createHttpDownloadClient } from "../../apps/mobile/src/services/http/httpDownloadClient";
import { createHttpUploader } from "../../apps/mobile/src/services/http/httpUploader";
import { startTestServer } from "../../apps/server/test/startTestServer";
import { createFetchTransport } from "../services/fetchTransport";
import { createFakeFileSystem } from "../testing/fakeFileSystem";

const ARCHIVE = zipSync({ "project.json": strToU8("{}") });
const SNAPSHOT = PNG.sync.write(new PNG({ width: 2, height: 2 }));
const projectId = "3f0c1a52-7d1e-4b8a-9c55-0a1b2c3d4e5f";
const { signal } = new AbortController();
const fileSystem = createFakeFileSystem();

let server, uploader, downloadClient, backupKey;

beforeAll(async () => {
  server = await startTestServer();
  const transport = createFetchTransport(fileSystem);
  uploader = createHttpUploader(server.url, transport);
  downloadClient = createHttpDownloadClient(server.url, transport);
  await fileSystem.writeBytes("backup.zip", ARCHIVE);
  await fileSystem.writeBytes("snapshot.png", SNAPSHOT);
}, 60_000);

afterAll(() => server?.close(), 60_000);

describe("support requests", () => {
  async function waitForMail(fields) {
    await uploader.uploadSupportRequest({ ...fields, idempotencyKey: randomUUID() }, signal);
    return vi.waitUntil(() => server.sentMails.find(({ text }) => text.includes(fields.message)), {
      timeout: 30_000,
    });
  }

  it("delivers the message with its project and reply address", async () => {
    const mail = await waitForMail({
      message: "Is 28° safe?",
      projectId,
      replyTo: "a@vet.example",
    });
    expect(mail).toMatchObject({
      replyTo: "a@vet.example",
      text: expect.stringContaining(projectId),
    });
  });

  it("delivers the snapshot", async () => {
    const mail = await waitForMail({ message: "See the plan", snapshotPath: "snapshot.png" });
    expect(await readFile(mail.attachments[0].path)).toEqual(SNAPSHOT);
  });

  it("gets the first result for a repeated request", async () => {
    const upload = { message: "Which plate?", idempotencyKey: randomUUID() };
    const { body } = await uploader.uploadSupportRequest(upload, signal);
    expect(await uploader.uploadSupportRequest(upload, signal)).toEqual({ status: 200, body });
  });

  it("accepts a message of the maximum length that has line breaks", async () => {
    const upload = { message: `${"line\n".repeat(399)}final`, idempotencyKey: randomUUID() };
    expect((await uploader.uploadSupportRequest(upload, signal)).status).toBe(200);
  });
});

describe("backups", () => {
  beforeEach(() => {
    backupKey = randomBytes(16).toString("hex").toUpperCase();
  });

  const uploadBackup = (overrides = {}) =>
    uploader.uploadBackup(
      { projectId, title: "Bella", backupKey, archivePath: "backup.zip", ...overrides },
      signal,
    );
  const downloadBackup = () =>
    downloadClient.downloadBackup({ projectId, backupKey, targetPath: "restored.zip" }, signal);

  it("lists a backup under a title that is not ASCII", async () => {
    await uploadBackup({ title: "Żółć 🐕 100%" });
    const { body } = await downloadClient.listBackups(backupKey, signal);
    expect(JSON.parse(body).backups).toMatchObject([{ projectId, title: "Żółć 🐕 100%" }]);
  });

  it("downloads the bytes that were uploaded", async () => {
    await uploadBackup();
    await downloadBackup();
    expect(await fileSystem.readBytes("restored.zip")).toEqual(ARCHIVE);
  });

  it("resolves with the cause of a refusal", async () => {
    const { body } = await uploadBackup({ archivePath: "snapshot.png" });
    expect(JSON.parse(body).code).toBe("backupNotZip");
  });

  it("deletes a backup", async () => {
    await uploadBackup();
    expect((await downloadClient.deleteBackup(projectId, backupKey, signal)).status).toBe(204);
  });

  it("rejects the download of a missing backup", async () => {
    await expect(downloadBackup()).rejects.toThrow("status 404");
  });

  it("rejects an aborted request", async () => {
    await expect(downloadClient.listBackups(backupKey, AbortSignal.abort())).rejects.toThrow(
      "aborted",
    );
  });
});

describe("the catalogue", () => {
  it("is returned without an entity tag", async () => {
    const { body } = await downloadClient.fetchCatalogue(null, signal);
    expect(JSON.parse(body).supportChannel).toBe("support@kerf.example");
  });

  it("is not returned again for its entity tag", async () => {
    const { entityTag } = await downloadClient.fetchCatalogue(null, signal);
    expect((await downloadClient.fetchCatalogue(entityTag, signal)).status).toBe(304);
  });
});
