import { randomUUID } from "node:crypto";

import { expect, it, onTestFinished } from "vitest";

import type { Settings } from "../src/settings";
import {
  createZip,
  downloadBackup,
  fetchBackupList,
  listFileSizes,
  POLL_OPTIONS,
  PROJECT_ID,
  readRefusal,
  requestBackup,
  startUpload,
} from "./apiClient";
import { startTestServer } from "./startTestServer";

const OTHER_KEY = "ZYXWVTSRQPNMKJHGFEDCBA9876543210";
const ZIP = createZip(1000);

async function startWithBackup(overrides?: Partial<Settings>) {
  const { url, settings, close } = await startTestServer(overrides);
  onTestFinished(close);
  await requestBackup(url, "PUT", { body: ZIP, headers: { "X-Project-Title": "Zo%C3%AB%20TPLO" } });
  return { url, listSizes: () => listFileSizes(settings.storageDirectory) };
}

it("returns the uploaded bytes", async () => {
  const { url } = await startWithBackup();
  expect(await downloadBackup(url)).toEqual(ZIP);
});

it("lists a backup with its decoded title and size", async () => {
  const { url } = await startWithBackup();
  expect(await fetchBackupList(url)).toEqual({
    backups: [
      { projectId: PROJECT_ID, title: "Zoë TPLO", sizeBytes: 1000, updatedAt: expect.any(String) },
    ],
  });
});

it("keeps one file after concurrent replacements", async () => {
  const { url, listSizes } = await startWithBackup();
  await Promise.all(
    Array.from({ length: 15 }, () => requestBackup(url, "PUT", { body: createZip(2000) })),
  );
  expect(await listSizes()).toEqual([2000]);
});

it("deletes the file with the backup", async () => {
  const { url, listSizes } = await startWithBackup();
  expect((await requestBackup(url, "DELETE")).status).toBe(204);
  expect(await listSizes()).toEqual([]);
});

it.each(["GET", "DELETE"])("answers 404 to another key's %s", async (method) => {
  const { url } = await startWithBackup();
  expect(await readRefusal(await requestBackup(url, method, { key: OTHER_KEY }))).toBe(
    "404 notFound",
  );
  expect(await downloadBackup(url)).toEqual(ZIP);
});

it("does not list a backup for another key", async () => {
  const { url } = await startWithBackup();
  expect(await fetchBackupList(url, OTHER_KEY)).toEqual({ backups: [] });
});

it("does not let another key overwrite a backup", async () => {
  const { url } = await startWithBackup();
  await requestBackup(url, "PUT", { key: OTHER_KEY, body: createZip(2000) });
  expect(await downloadBackup(url)).toEqual(ZIP);
});

it.each([
  ["a malformed key", { key: "secret" }, "401 unauthorised"],
  ["a projectId that is not a UUID", { projectId: "..%2Fother" }, "400 invalidRequest"],
  ["a malformed title", { headers: { "X-Project-Title": "100%" } }, "400 invalidRequest"],
  ["a title with a NUL", { headers: { "X-Project-Title": "a%00" } }, "400 invalidRequest"],
  ["an empty body", { body: Buffer.alloc(0) }, "400 backupNotZip"],
  ["a truncated zip", { body: ZIP.subarray(0, 900) }, "400 backupNotZip"],
  ["a damaged central directory", { body: Buffer.from(ZIP).fill(0, 931, 935) }, "400 backupNotZip"],
])("refuses %s and keeps only the previous file", async (_name, options, expected) => {
  const { url, listSizes } = await startWithBackup();
  expect(
    await readRefusal(await requestBackup(url, "PUT", { body: createZip(2000), ...options })),
  ).toBe(expected);
  expect(await listSizes()).toEqual([1000]);
});

it("refuses more than 500 MB before the body is sent", async () => {
  const { url } = await startWithBackup();
  const upload = startUpload(url, { headers: { "Content-Length": "500000001" } });
  expect(await upload.statusCode).toBe(413);
  upload.request.destroy();
});

it("removes the file of an interrupted upload", async () => {
  const { url, listSizes } = await startWithBackup();
  const upload = startUpload(url, {
    headers: { "Content-Length": "5000" },
    body: Buffer.alloc(10),
  });
  await expect.poll(listSizes, POLL_OPTIONS).toEqual([10, 1000]);
  upload.request.destroy();
  await expect.poll(listSizes, POLL_OPTIONS).toEqual([1000]);
});

it("refuses a backup over the key's quota", async () => {
  const { url } = await startWithBackup({ keyQuotaBytes: 1999 });
  const response = await requestBackup(url, "PUT", { projectId: randomUUID(), body: ZIP });
  expect(await readRefusal(response)).toBe("413 keyQuotaExceeded");
});

it("does not count the replaced backup against the quotas", async () => {
  const { url } = await startWithBackup({ keyQuotaBytes: 1500, serverQuotaBytes: 1500 });
  expect((await requestBackup(url, "PUT", { body: createZip(1500) })).status).toBe(200);
});

it.each(["keyQuotaBytes", "serverQuotaBytes"])(
  "keeps concurrent uploads within %s",
  async (quota) => {
    const { url, listSizes } = await startWithBackup({ [quota]: 3500 });
    await Promise.all(
      Array.from({ length: 10 }, () =>
        requestBackup(url, "PUT", { projectId: randomUUID(), body: ZIP }),
      ),
    );
    expect(await listSizes()).toEqual([1000, 1000, 1000]);
  },
);

it("refuses a chunked upload over the quota before it ends", async () => {
  const { url } = await startWithBackup({ keyQuotaBytes: 2000 });
  const upload = startUpload(url, { body: Buffer.alloc(9_000_000) });
  expect(await upload.statusCode).toBe(413);
  upload.request.destroy();
});

it("asks the client to retry when the server is full", async () => {
  const { url } = await startWithBackup({ serverQuotaBytes: 1999 });
  const response = await requestBackup(url, "PUT", { key: OTHER_KEY, body: ZIP });
  expect(await readRefusal(response)).toBe("503 serverFull");
  expect(response.headers.get("Retry-After")).toBe("30");
});

it("asks the client to retry when it exceeds the request rate", async () => {
  const { url } = await startWithBackup({ maxRequestsPerMinute: 1 });
  const response = await requestBackup(url, "GET", { headers: { "X-Forwarded-For": "192.0.2.1" } });
  expect(await readRefusal(response)).toBe("503 rateLimited");
  expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0);
});

it("counts requests by the forwarded address behind a trusted proxy", async () => {
  const { url } = await startWithBackup({ maxRequestsPerMinute: 1, trustedProxies: ["127.0.0.1"] });
  expect(
    (await requestBackup(url, "DELETE", { headers: { "X-Forwarded-For": "192.0.2.1" } })).status,
  ).toBe(204);
});

it("accepts 200 backups in a row at the default request rate", async () => {
  const { url, listSizes } = await startWithBackup();
  for (let index = 1; index < 200; index++)
    await requestBackup(url, "PUT", { projectId: randomUUID(), body: ZIP });
  expect(await listSizes()).toHaveLength(200);
});
